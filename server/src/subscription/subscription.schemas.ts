import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { slugSchema } from '../common/schemas.js';

const MAX_DURATION_DAYS = 3660;
/** Leaves room for a store's signed transaction. */
const MAX_RECEIPT_LENGTH = 20_000;

export const planSchema = z
  .object({
    id: slugSchema,
    durationDays: z.int().min(1).max(MAX_DURATION_DAYS),
    priceInr: z.int().min(0).describe('Whole rupees, tax included.'),
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;

export const planListSchema = z
  .object({
    items: z.array(planSchema),
    codeInstructions: bilingualTextSchema,
    codePurchaseUrl: z.string().nullable(),
  })
  .meta({ id: 'PlanList' });
export type PlanList = z.infer<typeof planListSchema>;

export const validateReceiptSchema = z
  .object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) })
  .meta({ id: 'ValidateReceiptRequest' });
export type ValidateReceiptRequest = z.infer<typeof validateReceiptSchema>;
