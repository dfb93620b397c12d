import type { ServerFrames, Topic } from '@keenwell/domain/api/frames';
import { type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../context';

export const CHANNEL = 'keenwell';

/** Frames that contain a record. NOTIFY carries only its id, and the record is loaded again as each recipient. */
export type RecordFrameType = 'status:changed' | 'message:new';
type PlainFrameType = 'access:changed' | 'report:new' | 'data:changed' | 'listing:changed' | 'notice';

export type Notification =
  | { type: RecordFrameType; data: { id: string } }
  | { [Type in PlainFrameType]: { type: Type; data: ServerFrames[Type] } }[PlainFrameType]
  /** Closes the sockets of one session. */
  | { type: 'session:ended'; data: { sessionId: string } };

type Executor = Pick<Transaction, 'db'>;

/** Reaches the recipients' sockets on every server process when the transaction commits. */
async function sendNotification(
  { db }: Executor,
  recipientIds: RawBuilder<unknown>,
  notification: Notification,
): Promise<void> {
  await sql`
    select pg_notify(${sql.lit(CHANNEL)}, user_id || ' ' || ${JSON.stringify(notification)})
    from ${recipientIds} as recipients (user_id)`.execute(db);
}

export function notifyUsers(
  tx: Executor,
  userIds: readonly string[],
  notification: Notification,
): Promise<void> {
  return sendNotification(tx, sql`unnest(${userIds}::uuid[])`, notification);
}

export function notifyStatusChanged(tx: Executor, seniorId: string): Promise<void> {
  return sendNotification(tx, sql`app.list_caregivers(${seniorId}, 'assignment', null)`, {
    type: 'status:changed',
    data: { id: seniorId },
  });
}

/** Tells the senior's devices, and informal caregivers whose grant includes `topic`, to refetch it. */
export function notifyDataChanged(tx: Executor, seniorId: string, topic: Topic): Promise<void> {
  const recipientIds = sql`(select ${seniorId}::uuid union all select app.list_caregivers(${seniorId}, 'grant', ${topic}))`;
  return sendNotification(tx, recipientIds, { type: 'data:changed', data: { seniorId, topic } });
}
