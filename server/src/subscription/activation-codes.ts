import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { randomInt } from 'node:crypto';
import { computeSha256 } from '../common/hash.js';
import type { Executor } from '../database/database.js';
import { activationCodes } from '../database/schema/subscription.js';
import type { Purchase } from './receipt-validator.js';
import type { Plan } from './subscription.schemas.js';

/** Crockford's Base32, which omits I, L, O and U. Sixteen symbols hold 80 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;
const GROUP_LENGTH = 4;

/** One insert takes four parameters per code, and PostgreSQL allows 65,535. */
export const MAX_ISSUE_COUNT = 10_000;

/** Returns the codes, of which only the hashes are stored. */
export async function issueActivationCodes(
  executor: Executor,
  { id: planId, durationDays }: Plan,
  codeCount: number,
  issuedAt: Date,
): Promise<string[]> {
  const codes = Array.from({ length: codeCount }, generateCode);
  await executor
    .insert(activationCodes)
    .values(codes.map((code) => ({ codeHash: getCodeHash(code), planId, durationDays, issuedAt })));
  return codes;
}

export async function findCodePurchase(
  executor: Executor,
  code: string,
): Promise<Purchase | undefined> {
  const [row] = await executor
    .select()
    .from(activationCodes)
    .where(eq(activationCodes.codeHash, getCodeHash(code)));
  if (!row) return undefined;
  return { purchaseId: `code:${row.codeHash}`, planId: row.planId, durationDays: row.durationDays };
}

function generateCode(): string {
  const symbols = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  return chunk(symbols, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** Ignores case, white space, dashes and invisible characters, and reads O as 0 and I or L as 1. */
function getCodeHash(code: string): string {
  return computeSha256(
    code
      .toUpperCase()
      .replace(/[\s\p{Dash}\p{Format}]/gu, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );
}
