import type { Settings } from '../settings';
import { createSmtpMailer, type Mailer } from './mailer';
import { createDiskMediaStore, type MediaStore } from './media-store';
import type { PushGateway } from './push';

export interface Gateways {
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Keenwell uses no push vendor, so this is set only when an entry point injects it. */
  push?: PushGateway;
}

export function createGateways(settings: Settings): Gateways {
  return {
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createDiskMediaStore(settings.MEDIA_DIR),
  };
}
