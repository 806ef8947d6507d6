import { omitBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { planSchema, type Plan } from '../subscription/subscription.schemas.js';

const DEFAULT_PLANS = 'monthly:30:99,half-yearly:180:349,yearly:365:499';

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

/** Comma-separated `id:durationDays:priceInr`. */
const plansSchema = listSchema
  .transform((items) =>
    items.map((item) => {
      const [id, durationDays, priceInr] = item.split(':');
      return { id, durationDays: Number(durationDays), priceInr: Number(priceInr) };
    }),
  )
  .pipe(z.array(planSchema))
  .refine((plans) => uniqBy(plans, (plan) => plan.id).length === plans.length, 'Duplicate plan id');

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('Expected a mail address').includes('@'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).optional(),
  SUBSCRIPTION_PLANS: plansSchema.prefault(DEFAULT_PLANS),
  /** What the Paywall says about getting an activation code. */
  CODE_INSTRUCTIONS_EN: z.string().optional(),
  CODE_INSTRUCTIONS_HI: z.string().optional(),
  CODE_PURCHASE_URL: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }).optional(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

type Environment = Record<string, string | undefined>;

/** A bad environment variable or command-line argument. */
export class ConfigError extends Error {}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** For commands, which need no other variable. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(serverConfigSchema.pick({ DATABASE_URL: true }), environment)
    .DATABASE_URL;
}

export function parsePlans(environment: Environment): Plan[] {
  return parseEnvironment(serverConfigSchema.pick({ SUBSCRIPTION_PLANS: true }), environment)
    .SUBSCRIPTION_PLANS;
}

/** An empty variable counts as unset. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const result = schema.safeParse(omitBy(environment, (value) => value === ''));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new ConfigError(['Missing or invalid environment variables:', ...lines].join('\n'));
}
