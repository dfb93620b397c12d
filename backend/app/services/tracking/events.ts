import { randomUUID } from 'node:crypto';
import type { EventPayload } from '@keenwell/domain/api/timeline';
import { sql } from 'kysely';
import type { Transaction } from '../../context';

/** `alertEvents` are timestamped 1 ms after `userEvent`, so that they sort after the write that caused them. */
export async function insertEvents(
  { db, now, user }: Transaction,
  seniorId: string,
  userEvent: EventPayload | undefined,
  alertEvents: readonly EventPayload[],
): Promise<void> {
  const createRow = (payload: EventPayload) => ({
    id: randomUUID(),
    seniorId,
    payload: JSON.stringify(payload),
  });
  const alertTime = new Date(Date.parse(now) + 1).toISOString();
  const alertRows = alertEvents.map((payload) => ({
    ...createRow(payload),
    actorId: null,
    occurredAt: alertTime,
  }));
  const userRows = userEvent
    ? [{ ...createRow(userEvent), actorId: user?.role === 'formal' ? user.id : null, occurredAt: now }]
    : [];
  await db
    .insertInto('events')
    .values([...userRows, ...alertRows])
    .execute();
}

/** Inserts the sync event `eventId`, or increments its count and moves it to the current time. */
export async function upsertSyncEvent(
  { db, now }: Transaction,
  seniorId: string,
  eventId: string,
): Promise<void> {
  await sql`
    insert into events (id, senior_id, occurred_at, payload)
    values (${eventId}, ${seniorId}, ${now}, '{"kind": "synced", "syncCount": 1}')
    on conflict (id) do update set
      occurred_at = excluded.occurred_at,
      payload = events.payload || jsonb_build_object('syncCount', (events.payload ->> 'syncCount')::integer + 1)`.execute(
    db,
  );
}
