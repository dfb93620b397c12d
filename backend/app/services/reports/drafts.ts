import type { Report, ReportInput } from '@keenwell/domain/api/reports';
import type { UserTransaction } from '../../context';
import { ConflictError, ForbiddenError, requireRow } from '../../errors';
import { lockSenior } from '../tracking/lock';
import { findReportRow, getReport } from './queries';
import { sanitizeSummary } from './rich-text';

/** Replaying the content of a sent report returns that report. Any other change to it is a conflict. */
export async function saveDraft(tx: UserTransaction, id: string, input: ReportInput): Promise<Report> {
  const { db, user, now } = tx;
  const { seniorId, recommendations, ...fields } = input;
  const content = { ...fields, summary: sanitizeSummary(fields.summary), updatedAt: now };
  await lockSenior(tx, seniorId);
  const existing = await findReportRow(tx, id);
  if (existing && (existing.authorId !== user.id || existing.seniorId !== seniorId))
    throw new ForbiddenError();
  if (existing && existing.status !== 'draft') {
    const sentReport = await getReport(tx, id);
    if (serializeContent(sentReport) === serializeContent({ ...content, recommendations })) return sentReport;
    throw new ConflictError('already_sent', 'This report has been sent, so it can no longer be changed.');
  }

  await db
    .insertInto('reports')
    .values({ ...content, id, seniorId, authorId: user.id, status: 'draft' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(content))
    .execute();
  await db.deleteFrom('recommendations').where('reportId', '=', id).execute();
  const rows = recommendations.map(({ goal, activityKey, ...recommendation }, sortIndex) => ({
    ...recommendation,
    reportId: id,
    sortIndex,
    activityKey: activityKey ?? null,
    goal: goal ? JSON.stringify(goal) : null,
  }));
  if (rows.length > 0) await db.insertInto('recommendations').values(rows).execute();
  return getReport(tx, id);
}

/** The table's policies allow only the author to delete, and only a draft. */
export async function deleteDraft({ db }: UserTransaction, id: string): Promise<void> {
  requireRow(await db.deleteFrom('reports').where('id', '=', id).returning('id').executeTakeFirst());
}

function serializeContent({
  periodStart,
  periodEnd,
  summary,
  riskFlags,
  recommendations,
}: Omit<ReportInput, 'seniorId'>): string {
  const activities = recommendations.map(({ id, title, frequency, goal }) => [
    id,
    title,
    frequency,
    goal?.type,
    goal?.target,
    goal?.period,
  ]);
  return JSON.stringify([periodStart, periodEnd, summary, riskFlags, activities]);
}
