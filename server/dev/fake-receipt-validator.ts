import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { ServerConfig } from '../src/config/server-config.js';
import type { Database } from '../src/database/database.js';
import { InjectDatabase } from '../src/database/database.module.js';
import { findCodePurchase } from '../src/subscription/activation-codes.js';
import type { Purchase, ReceiptValidator } from '../src/subscription/receipt-validator.js';

const FAKE_RECEIPT_PATTERN = /^fake:(?<planId>[\w-]+):[\w-]+$/;

/** Accepts `fake:<planId>:<unique id>` from the app's fake billing, besides activation codes. */
@Injectable()
export class FakeReceiptValidator implements ReceiptValidator {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly config: ConfigService<ServerConfig, true>,
  ) {}

  async findPurchase(receipt: string): Promise<Purchase | undefined> {
    const planId = FAKE_RECEIPT_PATTERN.exec(receipt)?.groups?.planId;
    const plan = this.config
      .get('SUBSCRIPTION_PLANS', { infer: true })
      .find(({ id }) => id === planId);
    return plan
      ? { purchaseId: receipt, planId: plan.id, durationDays: plan.durationDays }
      : findCodePurchase(this.database, receipt);
  }
}
