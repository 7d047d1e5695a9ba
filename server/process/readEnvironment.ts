import { DEFAULT_NODE_PORT, nodeUrlSchema } from '@wimpel/domain/nodes/addresses';
import { z } from 'zod';
import { StartupError } from './StartupError';

const originSchema = z
  .string()
  .overwrite((text) => text.trim().toLowerCase().replace(/\/$/, ''))
  .pipe(nodeUrlSchema);

const pageUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const proxiesSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or CIDR range')));

const environmentSchema = z
  .object({
    NODE_KIND: z.enum(['cloud', 'on-site']).default('cloud'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SERVER_SECRET: z
      .string({ error: 'must have at least 32 characters; create one with `openssl rand -hex 32`' })
      .min(32),
    PUBLIC_URL: originSchema.optional(),
    CLOUD_URL: originSchema.optional(),
    TRUSTED_PROXIES: proxiesSchema.default([]),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must be the sender address of outgoing e-mail').optional(),
    PRIVACY_POLICY_URL: pageUrlSchema.optional(),
    IMPRINT_URL: pageUrlSchema.optional(),
    APP_IDENTIFIER: z.string().default('app.wimpel'),
    APPLE_APP_ID: z.coerce.number().int().positive().optional(),
    APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_NODE_PORT),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((values) => values.NODE_KIND !== 'cloud' || values.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'is required unless NODE_KIND is on-site',
  })
  .refine((values) => values.NODE_KIND !== 'cloud' || values.SMTP_URL, {
    path: ['SMTP_URL'],
    error: 'is required unless NODE_KIND is on-site',
  })
  .refine((values) => !values.APPLE_APP_ID === !values.APPLE_ROOT_CERTIFICATE_FILE, {
    path: ['APPLE_APP_ID'],
    error: 'must be set together with APPLE_ROOT_CERTIFICATE_FILE',
  })
  .refine((values) => !values.SMTP_URL || values.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required with SMTP_URL',
  });

export type Environment = z.infer<typeof environmentSchema>;

/** Throws a `StartupError` that names every missing or invalid variable. */
export function readEnvironment(variables: Record<string, string | undefined>): Environment {
  const parsed = environmentSchema.safeParse(variables);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid environment:', ...problems].join('\n'));
}
