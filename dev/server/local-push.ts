import type { Database } from '@keenwell/backend/app/database/database';
import type { PushGateway } from '@keenwell/backend/app/gateways/push';
import { notify, toUsers } from '@keenwell/backend/app/realtime/notify';

/** Stores device tokens, and raises each push as an in-app notice over the socket. */
export function localPushGateway({ system: db }: Database): PushGateway {
  return {
    async register(device) {
      await db
        .insertInto('deviceTokens')
        .values(device)
        .onConflict((known) => known.column('token').doUpdateSet(device))
        .execute();
    },
    notify: (userId, payload) => notify({ db }, toUsers(userId), { type: 'notice', data: payload }),
  };
}
