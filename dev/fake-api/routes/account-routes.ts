import type {
  Entitlement,
  PlanList,
  ValidateReceiptRequest,
} from '@/src/lib/api/generated-endpoints';
import { FakeApiError, type RouteContext, type Routes } from '../fake-api-types';

/** Valid besides the receipts of `dev/fakeBilling.ts`. */
export const ACTIVATION_CODE = '7K3M-9QXA-2B4D-8FGH';

const PLANS: PlanList = {
  items: [
    { id: 'monthly', durationDays: 30, priceInr: 99 },
    { id: 'yearly', durationDays: 365, priceInr: 499 },
  ],
  codeInstructions: { en: 'Ask at your coaching centre.', hi: 'अपनी कोचिंग में पूछें।' },
  codePurchaseUrl: 'https://shop.kasauti.test',
};

const ENTITLEMENT: Entitlement = {
  active: true,
  plan: 'monthly',
  expiresAt: '2099-03-31T04:30:00.000Z',
};

export const accountRoutes: Routes = {
  'GET /plans': (): PlanList => PLANS,

  'POST /entitlements/validate': ({
    state,
    getProfile,
    body: { receipt },
  }: RouteContext<ValidateReceiptRequest>): Entitlement => {
    const profile = getProfile();
    if (receipt !== ACTIVATION_CODE && !receipt.startsWith('fake:')) {
      throw new FakeApiError(400, 'invalid_receipt');
    }
    if ((state.userIdsByReceipt.get(receipt) ?? profile.userId) !== profile.userId) {
      throw new FakeApiError(409, 'receipt_already_used');
    }
    state.userIdsByReceipt.set(receipt, profile.userId);
    profile.entitlement = ENTITLEMENT;
    return ENTITLEMENT;
  },

  'DELETE /auth/session': ({ state, token }): void => {
    state.userIdsByToken.delete(token);
  },

  'DELETE /account': ({ state, getProfile }): void => {
    state.profiles.delete(getProfile().userId);
  },
};
