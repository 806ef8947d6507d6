import { z } from 'zod';
import { languageSchema } from '../common/localized-text.js';
import { createTextSchema, slugSchema, timestampOutputSchema } from '../common/schemas.js';

export const entitlementSchema = z
  .object({
    active: z.boolean(),
    plan: z.string().nullable(),
    expiresAt: timestampOutputSchema.nullable(),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.input<typeof entitlementSchema>;

export const profileSchema = z
  .object({
    userId: z.string(),
    email: z.string(),
    displayName: z.string(),
    targetExamIds: z.array(z.string()).describe('Empty until Onboarding is complete.'),
    language: languageSchema,
    isEditor: z.boolean(),
    freeMocksUsed: z.int(),
    freeMockLimit: z.int(),
    freeLiveUsed: z.int(),
    freeLiveLimit: z.int(),
    entitlement: entitlementSchema,
    createdAt: timestampOutputSchema,
  })
  .meta({ id: 'Profile' });
export type Profile = z.input<typeof profileSchema>;

export const updateProfileSchema = z
  .object({
    targetExamIds: z.array(slugSchema).min(1).max(50),
    language: languageSchema,
    displayName: createTextSchema(60).optional(),
  })
  .meta({ id: 'UpdateProfileRequest' });
export type UpdateProfileRequest = z.infer<typeof updateProfileSchema>;
