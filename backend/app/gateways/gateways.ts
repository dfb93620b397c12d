import type { Settings } from '../settings';
import { type Mailer, smtpMailer } from './mailer';
import type { PushGateway } from './push';

export interface Gateways {
  mailer: Mailer;
  /** Keenwell uses no push vendor, so there is one only where an entry point hands it in. */
  push?: PushGateway;
}

export function realGateways(settings: Settings): Gateways {
  return { mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) };
}
