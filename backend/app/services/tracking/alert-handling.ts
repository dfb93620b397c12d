import { getLastWeek } from '@keenwell/domain/activity/baseline';
import type { CaseloadRow, HandlingInput } from '@keenwell/domain/api/caseload';
import { getDefaultFollowUpDate } from '@keenwell/domain/tracking/triage';
import type { UserTransaction } from '../../context';
import { ConflictError, requireRow, ValidationError } from '../../errors';
import { resolveAlert, toAlertType } from './alert-changes';
import { getCaseloadRow } from './caseload';
import { lockSenior } from './lock';
import { refreshStatus } from './status';

async function lockActiveAlert(tx: UserTransaction, alertId: string) {
  const { seniorId } = requireRow(
    await tx.db.selectFrom('alerts').select('seniorId').where('id', '=', alertId).executeTakeFirst(),
  );
  const senior = await lockSenior(tx, seniorId);
  const { snapshot } = senior;
  const alert = snapshot?.alerts.find(({ id }) => id === alertId);
  if (!snapshot || !alert) throw new ConflictError('alert_resolved', 'This alert has already ended.');
  return { senior, snapshot, alert };
}

export async function handleAlert(
  tx: UserTransaction,
  alertId: string,
  input: HandlingInput,
): Promise<CaseloadRow> {
  const { senior, alert } = await lockActiveAlert(tx, alertId);
  const handling = {
    outcome: input.outcome ?? null,
    note: input.note ?? null,
    followUpOn: input.followUpOn ?? getDefaultFollowUpDate(senior.today),
  };
  if (handling.followUpOn < senior.today)
    throw new ValidationError('followUpOn', 'That date has passed. Choose today or a later day.');

  const alertState = JSON.stringify({ severity: alert.severity, figures: alert.figures });
  const values = { ...handling, alertState, handledBy: tx.user.id, handledAt: tx.now };
  await tx.db
    .insertInto('alertHandlings')
    .values({ ...values, alertId, seniorId: senior.id })
    .onConflict((conflict) => conflict.column('alertId').doUpdateSet(values))
    .execute();
  await refreshStatus(tx, senior, { kind: 'alert_handled', alert: toAlertType(alert), ...handling });
  return getCaseloadRow(tx, senior.id);
}

export async function undoHandling(tx: UserTransaction, alertId: string): Promise<CaseloadRow> {
  const { senior, alert } = await lockActiveAlert(tx, alertId);
  const deleted = await tx.db
    .deleteFrom('alertHandlings')
    .where('alertId', '=', alertId)
    .returning('alertId')
    .executeTakeFirst();
  if (deleted) await refreshStatus(tx, senior, { kind: 'alert_reopened', alert: toAlertType(alert) });
  return getCaseloadRow(tx, senior.id);
}

/** Resolves a `low_steps` alert, and makes the last week's mean the senior's usual. */
export async function acceptNewLevel(tx: UserTransaction, alertId: string): Promise<CaseloadRow> {
  const { senior, snapshot, alert } = await lockActiveAlert(tx, alertId);
  const steps = alert.figures.weekMean;
  if (steps === undefined)
    throw new ConflictError('not_low_steps', 'Only a fall in steps can be accepted as the new level.');

  await resolveAlert(tx, senior, alertId);
  const acceptedLevel = { steps, from: getLastWeek(senior.today).from };
  const alerts = snapshot.alerts.filter(({ id }) => id !== alertId);
  await refreshStatus(
    tx,
    { ...senior, acceptedLevel, snapshot: { ...snapshot, alerts } },
    { kind: 'level_accepted', steps },
  );
  return getCaseloadRow(tx, senior.id);
}

export async function setWearableUse(
  tx: UserTransaction,
  seniorId: string,
  usesWearable: boolean,
): Promise<CaseloadRow> {
  const senior = await lockSenior(tx, seniorId);
  if (senior.usesWearable !== usesWearable)
    await refreshStatus(tx, { ...senior, usesWearable }, { kind: 'wearable_use_noted', usesWearable });
  return getCaseloadRow(tx, seniorId);
}
