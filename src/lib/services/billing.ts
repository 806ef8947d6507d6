import type { BilingualText } from '../i18n/language';

export interface BillingPlan {
  id: string;
  durationDays: number;
  priceInr: number;
}

export interface PlanCatalog {
  items: BillingPlan[];
  /** How to get an activation code. A service that takes the payment itself omits both fields. */
  codeInstructions?: BilingualText;
  codePurchaseUrl?: string | null;
}

export interface BillingEntitlement {
  active: boolean;
  plan: string | null;
  expiresAt: string | null;
}

/** A payment source. The app sends its receipts to the API, which alone grants the entitlement. */
export interface BillingService {
  getPlans(): Promise<PlanCatalog>;
  /** Resolves to a receipt, or to null when the user cancels. Rejects when the payment fails. */
  purchase(planId: string): Promise<string | null>;
  /** Resolves to the receipts of earlier purchases. */
  restore(): Promise<string[]>;
  getEntitlement(): Promise<BillingEntitlement>;
}

/** What the app provides to a `BillingService`, on behalf of the signed-in user. */
export interface BillingContext {
  fetchPlans: () => Promise<PlanCatalog>;
  fetchEntitlement: () => Promise<BillingEntitlement>;
  /** Asks the user for a code, and resolves to null when they cancel. */
  requestActivationCode: () => Promise<string | null>;
  listStoredReceipts: () => Promise<string[]>;
}

/** The production service. A prepaid code is the receipt, and determines its own plan. */
export function createActivationCodeBilling(context: BillingContext): BillingService {
  return {
    getPlans: context.fetchPlans,
    purchase: context.requestActivationCode,
    restore: context.listStoredReceipts,
    getEntitlement: context.fetchEntitlement,
  };
}
