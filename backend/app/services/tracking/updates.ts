import type { Cursor } from '@keenwell/domain/api/common';
import type { UpdateList } from '@keenwell/domain/api/timeline';
import { addMinutes, getEarlier, type Instant } from '@keenwell/domain/calendar';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { buildPage, isBeforeCursor } from '../../database/pagination';
import { selectEvents } from './timeline';

/** Sync events are not counted, because the app merges them into one line a day. */
const NON_SYNC_EVENTS_PER_PAGE = 30;
/** Each range is tried in turn until it fills a page, so that a large caseload reads only its latest events. */
const SEARCH_RANGES_DAYS = [2, 30, 36_500];

export async function listUpdates(tx: UserTransaction, cursor: Cursor | undefined): Promise<UpdateList> {
  const updateCursor = await tx.db
    .selectFrom('updateCursors')
    .select('seenUntil')
    .where('userId', '=', tx.user.id)
    .executeTakeFirst();
  let eventIds: EventId[] = [];
  for (const dayCount of SEARCH_RANGES_DAYS) {
    eventIds = await listPageEventIds(
      tx,
      cursor,
      addMinutes(cursor?.timestamp ?? tx.now, -dayCount * 24 * 60),
    );
    if (hasNextPage(eventIds)) break;
  }

  const events = await selectEvents(tx)
    .where(sql<boolean>`events.id = any (${eventIds.map(({ id }) => id)}::uuid[])`)
    .execute();
  const pageSize = hasNextPage(eventIds) ? events.length - 1 : events.length;
  return {
    ...buildPage(events, pageSize, ({ occurredAt }) => occurredAt),
    seenUntil: updateCursor?.seenUntil ?? null,
  };
}

interface EventId {
  id: string;
  /** The number of non-sync events up to and including this one. */
  nonSyncCount: number;
}

function hasNextPage(eventIds: readonly EventId[]): boolean {
  return (eventIds.at(-1)?.nonSyncCount ?? 0) > NON_SYNC_EVENTS_PER_PAGE;
}

/** Returns the events of one page, newest first, followed by the first event of the next page if there is one. */
async function listPageEventIds(
  { db, user }: UserTransaction,
  cursor: Cursor | undefined,
  since: Instant,
): Promise<EventId[]> {
  const { rows } = await sql<EventId>`
    select id, non_sync_count from (
      select events.id, events.kind, occurred_at,
        count(*) filter (where events.kind <> 'synced') over (order by occurred_at desc, events.id desc) as non_sync_count
      from links join events using (senior_id)
      where caregiver_id = ${user.id} and ended_at is null
        and occurred_at >= ${since} and ${isBeforeCursor(cursor, 'occurredAt', 'events.id')}) ranked
    where non_sync_count - (kind <> 'synced')::integer <= ${NON_SYNC_EVENTS_PER_PAGE}
    order by occurred_at desc, id desc`.execute(db);
  return rows;
}

export async function markUpdatesSeen({ db, user, now }: UserTransaction, seenUntil: Instant): Promise<void> {
  await db
    .insertInto('updateCursors')
    .values({ userId: user.id, seenUntil: getEarlier(seenUntil, now) })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ seenUntil: sql`greatest(update_cursors.seen_until, excluded.seen_until)` }),
    )
    .execute();
}
