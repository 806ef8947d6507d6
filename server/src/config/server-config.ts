import { z } from 'zod';

const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

type Environment = Record<string, string | undefined>;

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** For commands, which need no other variable. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(serverConfigSchema.pick({ DATABASE_URL: true }), environment)
    .DATABASE_URL;
}

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(`Missing or invalid environment variables:\n${z.prettifyError(result.error)}`);
}
