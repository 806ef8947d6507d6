import {
  getUserKeyPrefix,
  readJsonByPrefix,
  removeKeys,
  writeJson,
} from '@/src/lib/storage/json-storage';

// One key per receipt, so that concurrent writes cannot overwrite each other.
function getReceiptKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}receipt/`;
}

export function storeReceipt(userId: string, receipt: string): Promise<void> {
  return writeJson(getReceiptKeyPrefix(userId) + receipt, true);
}

export function removeReceipt(userId: string, receipt: string): Promise<void> {
  return removeKeys([getReceiptKeyPrefix(userId) + receipt]);
}

/** Returns the receipts that the server has neither accepted nor refused. */
export async function listStoredReceipts(userId: string): Promise<string[]> {
  return [...(await readJsonByPrefix(getReceiptKeyPrefix(userId))).keys()];
}
