import type { Database } from '@keenwell/backend/app/database/database';
import type { PushGateway } from '@keenwell/backend/app/gateways/push';
import { notifyUsers } from '@keenwell/backend/app/realtime/notifications';

/** Stores device tokens, and delivers each push as an in-app notice over the socket. */
export function createLocalPushGateway({ system: db }: Database): PushGateway {
  return {
    async register(device) {
      await db
        .insertInto('deviceTokens')
        .values(device)
        .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
        .execute();
    },
    notify: (userId, payload) => notifyUsers({ db }, [userId], { type: 'notice', data: payload }),
  };
}
