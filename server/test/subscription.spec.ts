import { range } from 'es-toolkit';
import { FakeReceiptValidator } from '../dev/fake-receipt-validator.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { issueActivationCodes } from '../src/subscription/activation-codes.js';
import { createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer({ receiptValidator: FakeReceiptValidator });

async function issueCode(durationDays = 30) {
  const plan = { id: 'monthly', durationDays, priceInr: 99 };
  const [code] = await issueActivationCodes(server.database, plan, 1, server.clock.now());
  return code;
}

function redeemReceipt(user, receipt) {
  return user.call('POST', '/entitlements/validate', { receipt });
}

function getRedeemError(user, receipt) {
  return user.getError('POST', '/entitlements/validate', { receipt });
}

describe('plans', () => {
  it('lists the default plans and names the sender address as the source of codes', async () => {
    expect(await server.guest.get('/plans')).toMatchObject({
      items: [
        { id: 'monthly', durationDays: 30, priceInr: 99 },
        { id: 'half-yearly', durationDays: 180, priceInr: 349 },
        { id: 'yearly', durationDays: 365, priceInr: 499 },
      ],
      codeInstructions: { en: 'To buy a code, write to sign-in@kasauti.test.' },
      codePurchaseUrl: null,
    });
  });
});

describe('activation codes', () => {
  it('activates the plan for its duration', async () => {
    const user = await server.createUser();

    expect(await redeemReceipt(user, await issueCode())).toEqual({
      active: true,
      plan: 'monthly',
      expiresAt: '2027-03-31T04:30:00.000Z',
    });
  });

  it.each([
    ['lower case', (code) => code.toLowerCase()],
    ['no hyphens', (code) => code.replaceAll('-', '')],
    ['spaces', (code) => ` ${code.replaceAll('-', ' ')}\n`],
    ['en dashes', (code) => code.replaceAll('-', '–')],
    ['O for 0 and l for 1', (code) => code.replaceAll('0', 'O').replaceAll('1', 'l')],
  ])('accepts a code typed with %s', async (_name, transform) => {
    const plan = { id: 'monthly', durationDays: 30, priceInr: 99 };
    const codes = await issueActivationCodes(server.database, plan, 200, server.clock.now());
    const code = codes.find((candidate) => candidate.includes('0') && candidate.includes('1'));

    expect((await redeemReceipt(await server.createUser(), transform(code))).active).toBe(true);
  });

  it('stores no code in plain text', async () => {
    const code = await issueCode();
    await redeemReceipt(await server.createUser(), code);

    expect(await server.findTablesContaining(code)).toEqual([]);
    expect(await server.findTablesContaining(code.replaceAll('-', ''))).toEqual([]);
  });

  it('counts a code once when its owner sends it in parallel', async () => {
    const [user, code] = [await server.createUser(), await issueCode()];

    await Promise.all(range(5).map(() => redeemReceipt(user, code)));

    expect((await user.get('/profile')).entitlement.expiresAt).toBe('2027-03-31T04:30:00.000Z');
  });

  it('binds a code to one of several concurrent accounts', async () => {
    const users = await Promise.all(range(6).map(() => server.createUser()));
    const code = await issueCode();

    const outcomes = await Promise.all(users.map((user) => getRedeemError(user, code)));

    expect(outcomes.filter((outcome) => outcome === '409 receipt_already_used')).toHaveLength(5);
    const profiles = await Promise.all(users.map((user) => user.get('/profile')));
    expect(profiles.filter((profile) => profile.entitlement.active)).toHaveLength(1);
  });

  it('adds the durations of two codes sent in parallel', async () => {
    const user = await server.createUser();
    const codes = [await issueCode(30), await issueCode(365)];

    await Promise.all(codes.map((code) => redeemReceipt(user, code)));

    expect((await user.get('/profile')).entitlement.expiresAt).toBe('2028-03-30T04:30:00.000Z');
  });

  it('starts from now when the earlier subscription has expired', async () => {
    const user = await server.createUser();
    await redeemReceipt(user, await issueCode(1));
    server.clock.advance(10 * DAY_MS);

    expect((await redeemReceipt(user, await issueCode(30))).expiresAt).toBe(
      '2027-04-10T04:30:00.000Z',
    );
  });

  it('keeps a code redeemed after its account is deleted', async () => {
    const [user, code] = [await server.createUser(), await issueCode()];
    await redeemReceipt(user, code);
    await user.call('DELETE', '/account');

    const newUser = await server.createUser({ email: user.email });

    expect(await getRedeemError(newUser, code)).toBe('409 receipt_already_used');
  });

  it('leaves the user on the free tier after an unknown code', async () => {
    const user = await server.createUser();

    expect(await getRedeemError(user, 'AAAA-BBBB-CCCC-DDDD')).toBe('400 invalid_receipt');
    expect((await user.get('/profile')).entitlement.active).toBe(false);
  });

  it('refuses even a valid code for an hour after 10 failures', async () => {
    const [user, code] = [await server.createUser(), await issueCode()];
    await Promise.all(range(10).map((index) => getRedeemError(user, `unknown-${index}`)));

    expect(await getRedeemError(user, code)).toBe('429 rate_limited');
    server.clock.advance(HOUR_MS);
    expect((await redeemReceipt(user, code)).active).toBe(true);
  });
});

describe('entitlement', () => {
  it('is granted by a fake receipt when the dev validator is passed in', async () => {
    expect(await redeemReceipt(await server.createUser(), 'fake:yearly:1')).toMatchObject({
      plan: 'yearly',
      expiresAt: '2028-02-29T04:30:00.000Z',
    });
  });

  it('expires without ending an attempt in progress', async () => {
    const [mock, otherMock] = [await createMock(server), await createMock(server)];
    const user = await server.createUser({ freeMocksUsed: 5 });
    await redeemReceipt(user, await issueCode(1));
    server.clock.advance(DAY_MS - MINUTE_MS);
    const attempt = await user.startAttempt('mock', mock.id);

    server.clock.advance(2 * MINUTE_MS);
    await user.saveOutcomes(attempt, 'cc');
    await user.submit(attempt);

    expect((await user.getResult(attempt)).score).toBe(4);
    expect(await user.getError('POST', '/attempts', { kind: 'mock', refId: otherMock.id })).toBe(
      '402 quota_exhausted',
    );
  });
});
