import { Injectable } from '@nestjs/common';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { findCodePurchase } from './activation-codes.js';
import type { Purchase, ReceiptValidator } from './receipt-validator.js';

/** The production validator: a receipt is a prepaid activation code. */
@Injectable()
export class ActivationCodeValidator implements ReceiptValidator {
  constructor(@InjectDatabase() private readonly database: Database) {}

  findPurchase(receipt: string): Promise<Purchase | undefined> {
    return findCodePurchase(this.database, receipt);
  }
}
