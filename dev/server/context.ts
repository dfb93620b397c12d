import { fileURLToPath } from 'node:url';
import type { Context } from '@keenwell/backend/app/context';
import { readSettings } from '@keenwell/backend/app/settings';
import { realContext } from '@keenwell/backend/app/startup';
import { DEV_DATABASE_URL } from './databases';
import { localPushGateway } from './local-push';

export const DEV_SETTINGS = {
  DATABASE_URL: DEV_DATABASE_URL,
  JWT_SECRET: 'a secret for development and for nothing else',
  MAIL_FROM: 'Keenwell <hello@keenwell.test>',
  PUBLIC_URL: 'http://localhost:4000',
  MEDIA_DIR: fileURLToPath(new URL('../../.cache/media', import.meta.url)),
  RATE_LIMIT_PER_MINUTE: '100000',
};

/** The production context, handed the local push gateway. */
export function devContext(settings: { SMTP_URL: string } & Record<string, string | undefined>): Context {
  const context = realContext(readSettings({ ...DEV_SETTINGS, ...settings }));
  return { ...context, gateways: { ...context.gateways, push: localPushGateway(context.database) } };
}
