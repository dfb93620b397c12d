import type { List } from '@keenwell/domain/api/common';
import type { TimelineEvent, TimelineQuery } from '@keenwell/domain/api/timeline';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { buildPage, isBeforeCursor } from '../../database/pagination';
import { requireSenior } from '../sharing/access';

const PAGE_SIZE = 30;

/** Selects `TimelineEvent` rows, newest first. */
export function selectEvents({ db }: UserTransaction) {
  return db
    .selectFrom('events')
    .select([
      'events.id',
      'events.seniorId',
      'actorId',
      'occurredAt',
      'payload',
      sql<string>`(select display_name from users where users.id = events.senior_id)`.as('seniorName'),
      sql<string | null>`(select display_name from users where users.id = events.actor_id)`.as('actorName'),
    ])
    .orderBy('occurredAt', 'desc')
    .orderBy('events.id', 'desc');
}

export async function listTimeline(
  tx: UserTransaction,
  seniorId: string,
  { cursor, kind }: TimelineQuery,
): Promise<List<TimelineEvent>> {
  await requireSenior(tx, seniorId, 'care');
  const query = selectEvents(tx)
    .where('events.seniorId', '=', seniorId)
    .where(isBeforeCursor(cursor, 'occurredAt', 'events.id'))
    .limit(PAGE_SIZE + 1);
  const events = await (kind ? query.where('kind', '=', kind) : query).execute();
  return buildPage(events, PAGE_SIZE, ({ occurredAt }) => occurredAt);
}
