import uuid from 'react-native-uuid';
import {
  createActivationCodeBilling,
  type BillingContext,
  type BillingService,
} from '@/src/lib/services/billing';

export interface FakeBillingControls {
  /** How the next purchase ends. `activationCode` selects the production service. */
  outcome: 'approve' | 'fail' | 'cancel' | 'activationCode';
  /** The time that a purchase or a restore stays pending. */
  delayMs: number;
  /** The store's purchase history, which `restore` returns. */
  receipts: string[];
}

declare global {
  /** Set from the debugger console or by end-to-end tests: `fakeBilling = { outcome: 'fail' }`. */
  var fakeBilling: Partial<FakeBillingControls> | undefined;
}

export function createFakeBillingControls(): FakeBillingControls {
  return { outcome: 'approve', delayMs: 0, receipts: [] };
}

const devDefaults = createFakeBillingControls();

export function getDevBillingControls(): FakeBillingControls {
  return { ...devDefaults, ...globalThis.fakeBilling };
}

/** A store that takes no payment. Only the dev server accepts its receipts. */
export function createFakeBilling(
  context: BillingContext,
  controls: FakeBillingControls,
): BillingService {
  if (controls.outcome === 'activationCode') {
    return createActivationCodeBilling(context);
  }
  const waitForDelay = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, controls.delayMs));

  return {
    getPlans: async () => ({ items: (await context.fetchPlans()).items }),
    purchase: async (planId) => {
      await waitForDelay();
      if (controls.outcome === 'fail') throw new Error(`The purchase of ${planId} was declined.`);
      if (controls.outcome === 'cancel') return null;
      const receipt = `fake:${planId}:${uuid.v4()}`;
      controls.receipts.push(receipt);
      return receipt;
    },
    restore: async () => {
      await waitForDelay();
      return controls.receipts;
    },
    getEntitlement: context.fetchEntitlement,
  };
}
