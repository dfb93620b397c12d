import * as z from 'zod';

const required = z.string('is not set').min(1, { error: 'is not set', abort: true });

const Settings = z.object({
  DATABASE_URL: required,
  JWT_SECRET: required.min(32, 'must have 32 characters or more'),
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required,
  PUBLIC_URL: required
    .check(z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }))
    .transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  /** `true`, or a comma-separated list of proxy addresses. */
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(120),
  /** `debug` is not offered: at that level, error messages that may quote health values are logged. */
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('warn'),
});
export type Settings = z.output<typeof Settings>;

/** Invalid settings or command-line arguments. Printed without a stack trace. */
export class UsageError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = Settings.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new UsageError(`Keenwell cannot start with these settings:\n${lines.join('\n')}`);
}
