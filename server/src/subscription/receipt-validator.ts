export interface Purchase {
  /** The same for every receipt of one payment. Prefix it with the name of its source. */
  purchaseId: string;
  planId: string;
  durationDays: number;
}

/** The server side of a payment source. The caller binds the purchase to one account. */
export abstract class ReceiptValidator {
  /**
   * Returns undefined when `receipt` proves no payment. Throws when the source is unavailable, so
   * that the app keeps the receipt and retries.
   */
  abstract findPurchase(receipt: string): Promise<Purchase | undefined>;
}
