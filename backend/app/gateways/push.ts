import type { DeviceToken } from '@keenwell/domain/api/accounts';
import type { PushPayload } from '@keenwell/domain/api/frames';

export interface PushGateway {
  /** The token must be deleted when the session `sessionId` ends. */
  register(token: DeviceToken & { userId: string; sessionId: string }): Promise<void>;
  notify(userId: string, payload: PushPayload): Promise<void>;
}
