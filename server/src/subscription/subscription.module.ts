import { Module } from '@nestjs/common';
import { ProfileModule } from '../profile/profile.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { SubscriptionController } from './subscription.controller.js';
import { SubscriptionService } from './subscription.service.js';

@Module({
  imports: [ProfileModule, RateLimitsModule],
  controllers: [SubscriptionController],
  providers: [SubscriptionService],
})
export class SubscriptionModule {}
