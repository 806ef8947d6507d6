import { z } from 'zod';
import { languageSchema } from '../common/localized-text.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const requestCodeSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'RequestCodeRequest' });
export type RequestCodeRequest = z.infer<typeof requestCodeSchema>;

export const codeSentSchema = z.object({ expiresInSeconds: z.int() }).meta({ id: 'CodeSent' });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const verifyCodeSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/),
  })
  .meta({ id: 'VerifyCodeRequest' });
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const signInSchema = z
  .object({
    token: z.string(),
    userId: z.string(),
    firstSignIn: z.boolean().describe('True until the user has completed Onboarding.'),
  })
  .meta({ id: 'SignIn' });
export type SignIn = z.infer<typeof signInSchema>;
