import { type DayReadings, fillRestDays } from '@keenwell/domain/activity/summary';
import type { ActivityList, ActivityQuery, DailyActivity } from '@keenwell/domain/api/activity';
import { addDays, type DateRange } from '@keenwell/domain/calendar';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { requireSenior } from '../sharing/access';

const DEFAULT_RANGE_DAYS = 30;

export async function listActivity(
  tx: UserTransaction,
  seniorId: string,
  query: ActivityQuery,
): Promise<ActivityList> {
  const { today } = await requireSenior(tx, seniorId, 'activity');
  const to = query.to ?? today;
  const from = query.from ?? addDays(to, -DEFAULT_RANGE_DAYS);
  const { rows: items } = await sql<DailyActivity>`
    select id, senior_id, date, steps, active_minutes, sleep_minutes, resting_hr, source, synced_at
    from daily_activity where senior_id = ${seniorId} and date between ${from} and ${to} order by date`.execute(
    tx.db,
  );
  return { items, today, hasActiveMinutes: await hasActiveMinutes(tx, seniorId, items) };
}

/** Returns the days of `range`, oldest first, with `fillRestDays` applied. */
export async function loadReadings(
  tx: UserTransaction,
  seniorId: string,
  { from, to }: DateRange,
): Promise<DayReadings[]> {
  const { rows: days } = await sql<DayReadings>`
    select date, steps, active_minutes, sleep_minutes, resting_hr
    from daily_activity where senior_id = ${seniorId} and date between ${from} and ${to} order by date`.execute(
    tx.db,
  );
  return fillRestDays(days, await hasActiveMinutes(tx, seniorId, days));
}

/** Queries the senior's other days only if none of `loadedDays` has active minutes. */
async function hasActiveMinutes(
  { db }: UserTransaction,
  seniorId: string,
  loadedDays: readonly DayReadings[],
): Promise<boolean> {
  if (loadedDays.some(({ activeMinutes }) => activeMinutes !== null)) return true;
  const { rows } =
    await sql`select from daily_activity where senior_id = ${seniorId} and has_active_minutes limit 1`.execute(
      db,
    );
  return rows.length > 0;
}
