import { calculateUsual, FULL_LOOKBACK_DAYS, SHORT_LOOKBACK_DAYS } from '@keenwell/domain/activity/baseline';
import { addDays, getEarlier, type Instant, type IsoDate } from '@keenwell/domain/calendar';
import { TEST_TYPES } from '@keenwell/domain/enums';
import type { TrackingInput } from '@keenwell/domain/tracking/types';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { requireRow } from '../../errors';
import { getStartOfDay } from '../../time-zones';
import type { LockedSenior } from './lock';

interface StoredInput extends Pick<TrackingInput, 'steps' | 'pauses' | 'sessions'> {
  newestDate: IsoDate | null;
  newestReadAt: Instant | null;
}

export async function loadRuleInput(tx: Transaction, senior: LockedSenior): Promise<TrackingInput> {
  const { today, timeZone } = senior;
  // Most seniors have a usual within the short range, which avoids reading six months of days on each upload.
  const recent = await queryStoredInput(tx, senior.id, addDays(today, -SHORT_LOOKBACK_DAYS));
  const hasUsual = calculateUsual(recent.steps, today, recent.pauses) !== null;
  const { steps, pauses, sessions, newestDate, newestReadAt } = hasUsual
    ? recent
    : await queryStoredInput(tx, senior.id, addDays(today, -FULL_LOOKBACK_DAYS));

  return {
    now: tx.now,
    today,
    signedUpAt: senior.createdAt,
    lastDataAt:
      newestDate && newestReadAt && getEarlier(newestReadAt, getStartOfDay(addDays(newestDate, 1), timeZone)),
    usesWearable: senior.usesWearable,
    acceptedLevel: senior.acceptedLevel,
    activeAlerts: senior.snapshot?.alerts ?? [],
    steps,
    pauses,
    sessions: sessions.map((session) => ({
      ...session,
      finishedAt: new Date(session.finishedAt).toISOString(),
    })),
  };
}

/** One statement, because it runs on every upload. */
async function queryStoredInput(
  { db }: Transaction,
  seniorId: string,
  stepsFrom: IsoDate,
): Promise<StoredInput> {
  const { rows } = await sql<StoredInput>`
    select
      (select coalesce(json_agg(day order by date), '[]') from (
        select date, steps as value from daily_activity
        where senior_id = ${seniorId} and date >= ${stepsFrom} and steps is not null) day) as steps,
      (select coalesce(json_agg(pause order by "to" desc), '[]') from (
        select "from", "to" from pauses where senior_id = ${seniorId}) pause) as pauses,
      (select coalesce(json_agg(session order by "finishedAt" desc, id), '[]')
        from unnest(${TEST_TYPES}::text[]) as types (name), lateral (
          select id, test_type as "testType", score, max_score as "maxScore", band, finished_at as "finishedAt"
          from test_sessions
          where senior_id = ${seniorId} and test_type = types.name and status = 'completed' and not set_aside
          order by finished_at desc, id limit 2) session) as sessions,
      newest_day.*
    from (select) as one_row
    left join (
      select date as newest_date,
        greatest(steps_read_at, active_minutes_read_at, sleep_minutes_read_at, resting_hr_read_at) as newest_read_at
      from daily_activity where senior_id = ${seniorId} order by date desc limit 1) newest_day on true`.execute(
    db,
  );
  return requireRow(rows[0]);
}
