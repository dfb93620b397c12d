import { mergeDays, type StoredDay } from '@keenwell/domain/activity/merge';
import { findDayError } from '@keenwell/domain/activity/validation';
import type { UploadedDay, UploadResult } from '@keenwell/domain/api/activity';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { notifyDataChanged } from '../../realtime/notifications';
import { lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';

export async function uploadActivity(
  tx: UserTransaction,
  days: readonly UploadedDay[],
): Promise<UploadResult> {
  const senior = await lockSenior(tx, tx.user.id);
  const validDays: UploadedDay[] = [];
  const rejected: UploadResult['rejected'] = [];
  for (const day of days) {
    const message = findDayError(day, senior.today);
    if (message) rejected.push({ date: day.date, message });
    else validDays.push(day);
  }

  const { modifiedDays, hasNewValues } = mergeDays(await loadStoredDays(tx, validDays), validDays, tx.now);
  if (modifiedDays.length === 0) return { rejected };

  if (hasNewValues) {
    await Promise.all([upsertDays(tx, modifiedDays), notifyDataChanged(tx, senior.id, 'activity')]);
    // New readings override a caregiver's note that the senior uses no wearable.
    await refreshStatus(tx, { ...senior, usesWearable: true }, { kind: 'synced', syncCount: 1 });
  } else {
    await upsertDays(tx, modifiedDays);
    await refreshStatus(tx, senior);
  }
  return { rejected };
}

async function loadStoredDays(
  { db, user }: UserTransaction,
  days: readonly UploadedDay[],
): Promise<StoredDay[]> {
  const { rows } = await sql<StoredDay>`
    select date, steps, active_minutes, sleep_minutes, resting_hr, source,
      steps_read_at, active_minutes_read_at, sleep_minutes_read_at, resting_hr_read_at
    from daily_activity where senior_id = ${user.id} and date = any (${days.map(({ date }) => date)}::date[])`.execute(
    db,
  );
  return rows;
}

/** `days` is passed as one JSON parameter, so that every batch size uses the same prepared statement. */
async function upsertDays({ db, user, now }: UserTransaction, days: readonly StoredDay[]): Promise<void> {
  await sql`
    insert into daily_activity (senior_id, synced_at, date, steps, active_minutes, sleep_minutes, resting_hr, source,
      steps_read_at, active_minutes_read_at, sleep_minutes_read_at, resting_hr_read_at)
    select ${user.id}, ${now}, day.* from json_to_recordset(${JSON.stringify(days)}) as day (
      date date, steps integer, "activeMinutes" integer, "sleepMinutes" integer, "restingHr" integer, source text,
      "stepsReadAt" timestamptz, "activeMinutesReadAt" timestamptz,
      "sleepMinutesReadAt" timestamptz, "restingHrReadAt" timestamptz)
    on conflict (senior_id, date) do update set
      synced_at = excluded.synced_at, source = excluded.source,
      steps = excluded.steps, steps_read_at = excluded.steps_read_at,
      active_minutes = excluded.active_minutes, active_minutes_read_at = excluded.active_minutes_read_at,
      sleep_minutes = excluded.sleep_minutes, sleep_minutes_read_at = excluded.sleep_minutes_read_at,
      resting_hr = excluded.resting_hr, resting_hr_read_at = excluded.resting_hr_read_at`.execute(db);
}
