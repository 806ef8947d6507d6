import { Body, Controller, Get, Ip, Post } from '@nestjs/common';
import { Access, CurrentUserId } from '../auth/access.decorators.js';
import { Responds } from '../http/responds.decorator.js';
import { entitlementSchema, type Entitlement } from '../profile/profile.schemas.js';
import {
  planListSchema,
  validateReceiptSchema,
  type PlanList,
  type ValidateReceiptRequest,
} from './subscription.schemas.js';
import { SubscriptionService } from './subscription.service.js';

@Controller()
export class SubscriptionController {
  constructor(private readonly subscriptionService: SubscriptionService) {}

  @Get('plans')
  @Access('public')
  @Responds(planListSchema)
  listPlans(): PlanList {
    return this.subscriptionService.listPlans();
  }

  @Post('entitlements/validate')
  @Responds(entitlementSchema)
  validateReceipt(
    @CurrentUserId() userId: string,
    @Body({ schema: validateReceiptSchema }) { receipt }: ValidateReceiptRequest,
    @Ip() ip: string,
  ): Promise<Entitlement> {
    return this.subscriptionService.validateReceipt(userId, receipt, ip);
  }
}
