import { z } from 'zod';
import { StartupError } from './StartupError';

const pageUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SERVER_SECRET: z
    .string({ error: 'must have at least 32 characters; create one with `openssl rand -hex 32`' })
    .min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'must be the sender address of outgoing e-mail' }).includes('@'),
  PRIVACY_POLICY_URL: pageUrlSchema.optional(),
  IMPRINT_URL: pageUrlSchema.optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws a `StartupError` that names every missing or invalid variable. */
export function readEnvironment(variables: Record<string, string | undefined>): Environment {
  const parsed = environmentSchema.safeParse(variables);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid environment:', ...problems].join('\n'));
}
