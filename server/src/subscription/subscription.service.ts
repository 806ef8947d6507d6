import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Clock } from '../common/clock.js';
import { HOUR_MS } from '../common/time.js';
import type { ServerConfig } from '../config/server-config.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../http/api-error.js';
import type { Entitlement } from '../profile/profile.schemas.js';
import { ProfileService } from '../profile/profile.service.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import { ReceiptValidator } from './receipt-validator.js';
import { redeemPurchase } from './redeem-purchase.js';
import type { PlanList } from './subscription.schemas.js';

const FAILURES_PER_USER: RateLimit = { name: 'receipt-failures', maxCount: 10, windowMs: HOUR_MS };
const RECEIPTS_PER_IP: RateLimit = { name: 'receipts-per-ip', maxCount: 1000, windowMs: HOUR_MS };

@Injectable()
export class SubscriptionService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly config: ConfigService<ServerConfig, true>,
    private readonly clock: Clock,
    private readonly profileService: ProfileService,
    private readonly rateLimiter: RateLimiter,
    private readonly receiptValidator: ReceiptValidator,
  ) {}

  listPlans(): PlanList {
    const mailFrom = this.config.get<string>('MAIL_FROM');
    const address = /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom;
    return {
      items: this.config.get('SUBSCRIPTION_PLANS'),
      codeInstructions: {
        en: this.config.get('CODE_INSTRUCTIONS_EN', `To buy a code, write to ${address}.`),
        hi: this.config.get('CODE_INSTRUCTIONS_HI', `कोड खरीदने के लिए ${address} पर मेल करें।`),
      },
      codePurchaseUrl: this.config.get<string | undefined>('CODE_PURCHASE_URL') ?? null,
    };
  }

  async validateReceipt(userId: string, receipt: string, ip: string): Promise<Entitlement> {
    await this.rateLimiter.consume(RECEIPTS_PER_IP, ip);
    // Counted before the look-up and refunded on success, so parallel tries cannot exceed it.
    await this.rateLimiter.consume(FAILURES_PER_USER, userId);

    const purchase = await this.receiptValidator.findPurchase(receipt);
    if (!purchase) throw new ApiError('invalid_receipt', 'The receipt matches no purchase');
    await this.database.transaction((transaction) =>
      redeemPurchase(transaction, userId, purchase, this.clock.now()),
    );
    await this.rateLimiter.refund(FAILURES_PER_USER, userId);
    return (await this.profileService.getProfile(userId)).entitlement;
  }
}
