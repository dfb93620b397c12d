import { fileURLToPath } from 'node:url';
import type { Context } from '@keenwell/backend/app/context';
import { readSettings } from '@keenwell/backend/app/settings';
import { createContext } from '@keenwell/backend/app/startup';
import { DEV_DATABASE_URL } from './databases';
import { createLocalPushGateway } from './local-push';

export const DEV_API_PORT = Number(process.env.PORT ?? 4000);

export const DEV_SETTINGS = {
  DATABASE_URL: DEV_DATABASE_URL,
  JWT_SECRET: 'a secret for development and for nothing else',
  MAIL_FROM: 'Keenwell <hello@keenwell.test>',
  PUBLIC_URL: `http://localhost:${DEV_API_PORT}`,
  MEDIA_DIR: fileURLToPath(new URL('../../.cache/media', import.meta.url)),
  RATE_LIMIT_PER_MINUTE: '100000',
};

/** Returns the production context with the local push gateway injected. */
export function createDevContext(
  settings: { SMTP_URL: string } & Record<string, string | undefined>,
): Context {
  const context = createContext(readSettings({ ...DEV_SETTINGS, ...settings }));
  return { ...context, gateways: { ...context.gateways, push: createLocalPushGateway(context.database) } };
}
