import type { Report } from '@keenwell/domain/api/reports';
import { EMPTY_SUMMARY_MESSAGE, isSummaryEmpty } from '@keenwell/domain/reports/text';
import { getReportDueDate } from '@keenwell/domain/tracking/triage';
import type { UserTransaction } from '../../context';
import { ConflictError, ForbiddenError, requireRow, ValidationError } from '../../errors';
import { enqueueJob } from '../../jobs/job';
import sendReportMail from '../../jobs/tasks/send-report-mail';
import sendReportPush from '../../jobs/tasks/send-report-push';
import { notifyDataChanged, notifyUsers } from '../../realtime/notifications';
import { getLocalDate } from '../../time-zones';
import { type LockedSenior, lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';
import { loadFigures } from './history';
import { findLatestReport, findReportRow, getReport } from './queries';

/** Reads the report again after taking the lock, because a concurrent request may have changed it. */
async function lockOwnReport(tx: UserTransaction, id: string) {
  const { seniorId, authorId } = requireRow(await findReportRow(tx, id));
  if (authorId !== tx.user.id) throw new ForbiddenError('Only its author can do this to a report.');
  const senior = await lockSenior(tx, seniorId);
  return { senior, report: requireRow(await findReportRow(tx, id)) };
}

/** Idempotent. The push and the mail are jobs, so that their failure cannot undo the report. */
export async function sendReport(tx: UserTransaction, reportId: string): Promise<Report> {
  const { senior, report } = await lockOwnReport(tx, reportId);
  if (report.status !== 'draft') return getReport(tx, reportId);
  if (isSummaryEmpty(report.summary)) throw new ValidationError('summary', EMPTY_SUMMARY_MESSAGE);

  const figures = JSON.stringify(await loadFigures(tx, senior, report));
  await tx.db
    .updateTable('reports')
    .set({ status: 'sent', figures, sentAt: tx.now, updatedAt: tx.now })
    .where('id', '=', reportId)
    .execute();
  await updateReportDueDate(tx, senior);
  await notifyUsers(tx, [senior.id], { type: 'report:new', data: { id: reportId } });
  if (tx.context.gateways.push) await enqueueJob(tx, sendReportPush, { seniorId: senior.id, reportId });
  await enqueueJob(tx, sendReportMail, { seniorId: senior.id, reportId });
  await refreshStatus(tx, senior, { kind: 'report_sent', reportId });
  return getReport(tx, reportId);
}

export async function withdrawReport(tx: UserTransaction, reportId: string, reason: string): Promise<Report> {
  const { senior, report } = await lockOwnReport(tx, reportId);
  if (report.status === 'draft') throw new ConflictError('not_sent', 'This report has not been sent.');
  if (!report.withdrawnAt) {
    await tx.db
      .updateTable('reports')
      .set({ withdrawnAt: tx.now, withdrawalReason: reason })
      .where('id', '=', reportId)
      .execute();
    await updateReportDueDate(tx, senior);
    await notifyDataChanged(tx, senior.id, 'reports');
    await refreshStatus(tx, senior, { kind: 'report_withdrawn', reportId });
  }
  return getReport(tx, reportId);
}

/** The table's policy limits the update to the senior's own unread, unwithdrawn reports. */
export async function markReportRead(tx: UserTransaction, reportId: string): Promise<Report> {
  const senior = await lockSenior(tx, tx.user.id);
  const updated = await tx.db
    .updateTable('reports')
    .set({ status: 'read', readAt: tx.now })
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirst();
  if (updated) {
    await notifyDataChanged(tx, senior.id, 'reports');
    await refreshStatus(tx, senior, { kind: 'report_read', reportId });
  }
  return getReport(tx, reportId);
}

async function updateReportDueDate(tx: UserTransaction, senior: LockedSenior): Promise<void> {
  const assignment = requireRow(
    await tx.db
      .selectFrom('links')
      .select(['id', 'createdAt'])
      .where('seniorId', '=', senior.id)
      .where('caregiverId', '=', tx.user.id)
      .where('endedAt', 'is', null)
      .executeTakeFirst(),
  );
  const latestReport = await findLatestReport(tx, senior, tx.user.id);
  const reportDueOn = getReportDueDate(
    latestReport?.sentOn ?? getLocalDate(assignment.createdAt, senior.timeZone),
  );
  await tx.db.updateTable('links').set({ reportDueOn }).where('id', '=', assignment.id).execute();
}
