import { isDeepStrictEqual } from 'node:util';
import type { Alert, AlertType } from '@keenwell/domain/api/caseload';
import type { EventPayload } from '@keenwell/domain/api/timeline';
import { hasAlertWorsened } from '@keenwell/domain/tracking/triage';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { enqueueJob } from '../../jobs/job';
import sendAlertMail from '../../jobs/tasks/send-alert-mail';
import type { LockedSenior } from './lock';

export function toAlertType({ kind, severity, testType }: AlertType): AlertType {
  return { kind, severity, testType };
}

/** Writes the difference between the senior's previous alerts and `alerts`. Returns the resulting timeline events. */
export async function storeAlertChanges(
  tx: Transaction,
  senior: LockedSenior,
  alerts: readonly Alert[],
): Promise<EventPayload[]> {
  const previousAlerts = senior.snapshot?.alerts ?? [];
  const events: EventPayload[] = [];
  for (const previous of previousAlerts) {
    if (alerts.some(({ id }) => id === previous.id)) continue;
    await resolveAlert(tx, senior, previous.id);
    events.push({ kind: 'alert_resolved', alert: toAlertType(previous) });
  }
  for (const alert of alerts) {
    const previous = previousAlerts.find(({ id }) => id === alert.id);
    if (isDeepStrictEqual(previous, alert)) continue;
    await upsertAlert(tx, senior.id, alert);
    if (alert.severity === 'concern' && previous?.severity !== 'concern')
      await mailCaregiversOnce(tx, senior.id, alert.id);
    if (!previous) events.push({ kind: 'alert_raised', alert: toAlertType(alert), figures: alert.figures });
    else if (hasAlertWorsened(previous, alert))
      events.push({ kind: 'alert_worsened', alert: toAlertType(alert), figures: alert.figures });
  }
  return events;
}

export async function resolveAlert(
  { db }: Transaction,
  senior: LockedSenior,
  alertId: string,
): Promise<void> {
  await db.updateTable('alerts').set({ resolvedOn: senior.today }).where('id', '=', alertId).execute();
}

async function upsertAlert({ db }: Transaction, seniorId: string, alert: Alert): Promise<void> {
  const state = { severity: alert.severity, figures: JSON.stringify(alert.figures) };
  await db
    .insertInto('alerts')
    .values({ ...alert, ...state, seniorId, reachedConcern: false })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(state))
    .execute();
}

/** An alert can drop to `watch` and return to `concern`. Only its first escalation is mailed. */
async function mailCaregiversOnce(tx: Transaction, seniorId: string, alertId: string): Promise<void> {
  const escalated = await tx.db
    .updateTable('alerts')
    .set({ reachedConcern: true })
    .where('id', '=', alertId)
    .where('reachedConcern', 'is', false)
    .returning('id')
    .executeTakeFirst();
  if (!escalated) return;
  const { rows } = await sql<{
    caregiverId: string;
  }>`select app.list_caregivers(${seniorId}, 'assignment', null) as caregiver_id`.execute(tx.db);
  for (const { caregiverId } of rows) await enqueueJob(tx, sendAlertMail, { caregiverId, alertId });
}
