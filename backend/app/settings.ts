import * as z from 'zod';

const required = z.string('is not set').min(1, { error: 'is not set', abort: true });

const Environment = z.object({
  DATABASE_URL: required,
  JWT_SECRET: required.min(32, 'must have 32 characters or more'),
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required,
  PUBLIC_URL: required
    .check(z.url({ protocol: /^https?$/, error: 'must be an http or https address' }))
    .transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  /** `true`, or the proxies' addresses with commas between them. */
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(120),
});

export type Settings = z.output<typeof Environment>;

/** A fault in how the program was started. Its message is all that the operator needs to see. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = Environment.safeParse(environment);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SetupError(`Keenwell cannot start with these settings:\n${faults.join('\n')}`);
}
