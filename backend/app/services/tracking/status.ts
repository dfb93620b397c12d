import { randomUUID } from 'node:crypto';
import type { EventPayload } from '@keenwell/domain/api/timeline';
import { addDays, getEarlier, type Instant } from '@keenwell/domain/calendar';
import type { StatusSnapshot } from '@keenwell/domain/tracking/caseload-row';
import { evaluateStatus } from '@keenwell/domain/tracking/status';
import { getNoSyncDeadline } from '@keenwell/domain/tracking/sync-alert';
import type { TrackingInput } from '@keenwell/domain/tracking/types';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { notifyStatusChanged } from '../../realtime/notifications';
import { getStartOfDay } from '../../time-zones';
import { storeAlertChanges } from './alert-changes';
import { insertEvents, upsertSyncEvent } from './events';
import { type LockedSenior, lockSenior } from './lock';
import { loadRuleInput } from './rule-input';

export async function createStatus(tx: Transaction, seniorId: string): Promise<void> {
  await tx.db.insertInto('seniorStatus').values({ seniorId, nextEvaluationAt: tx.now }).execute();
  await refreshStatus(tx, await lockSenior(tx, seniorId));
}

/**
 * The last step of every write about a senior. Runs the alert rules, stores the alerts and the status row, adds
 * `event` to the timeline, and notifies the formal caregivers. It also stores `senior.usesWearable` and
 * `senior.acceptedLevel`.
 */
export async function refreshStatus(
  tx: Transaction,
  senior: LockedSenior,
  event?: EventPayload,
): Promise<void> {
  const input = await loadRuleInput(tx, senior);
  const status = evaluateStatus(input, randomUUID);
  const snapshot: StatusSnapshot = {
    ...status,
    displayName: senior.displayName,
    birthYear: senior.birthYear,
  };
  const alertEvents = await storeAlertChanges(tx, senior, status.alerts);

  const isSync = event?.kind === 'synced';
  const userEvent = isSync ? undefined : event;
  const syncEventId = senior.syncEventId ?? (isSync ? randomUUID() : null);
  const hasOtherEvents = userEvent !== undefined || alertEvents.length > 0;
  await Promise.all([
    isSync && syncEventId ? upsertSyncEvent(tx, senior.id, syncEventId) : undefined,
    hasOtherEvents ? insertEvents(tx, senior.id, userEvent, alertEvents) : undefined,
    sql`
      update senior_status set
        version = version + 1,
        snapshot = ${JSON.stringify(snapshot)},
        next_evaluation_at = ${getNextEvaluationTime(input, senior.timeZone)},
        uses_wearable = ${senior.usesWearable},
        accepted_level = ${senior.acceptedLevel && JSON.stringify(senior.acceptedLevel)},
        sync_event_id = ${hasOtherEvents ? null : syncEventId}
      where senior_id = ${senior.id}`.execute(tx.db),
    notifyStatusChanged(tx, senior.id),
  ]);
}

/** Without a write, a status changes only at the senior's midnight or when `no_sync` starts to hold. */
function getNextEvaluationTime(input: TrackingInput, timeZone: string): Instant {
  const midnight = getStartOfDay(addDays(input.today, 1), timeZone);
  const noSyncDeadline = getNoSyncDeadline(input);
  return noSyncDeadline > input.now ? getEarlier(noSyncDeadline, midnight) : midnight;
}
