import { randomUUID } from 'node:crypto';
import type { Goal } from '@keenwell/domain/api/goals';
import { getRecommendedGoal } from '@keenwell/domain/reports/outcomes';
import type { UserTransaction } from '../../context';
import { ConflictError, requireRow } from '../../errors';
import { createSuggestedGoal, findGoal, storeGoal } from '../goals/editing';
import { addProgress } from '../goals/progress';
import { lockSenior } from '../tracking/lock';
import { findReportRow } from './queries';

/** Idempotent: a recommendation creates one suggested goal, and later calls return it. */
export async function addRecommendationAsGoal(tx: UserTransaction, id: string): Promise<Goal> {
  const senior = await lockSenior(tx, tx.user.id);
  const recommendation = requireRow(
    await tx.db.selectFrom('recommendations').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  if (recommendation.addedAsGoalId)
    return addProgress(tx, senior, requireRow(await findGoal(tx, recommendation.addedAsGoalId)));

  const report = requireRow(await findReportRow(tx, recommendation.reportId));
  if (report.withdrawnAt) throw new ConflictError('withdrawn', 'This report has been withdrawn.');

  const goal = createSuggestedGoal({
    ...getRecommendedGoal(recommendation, senior.today),
    id: randomUUID(),
    seniorId: senior.id,
    proposedBy: report.authorId,
    createdAt: tx.now,
  });
  await storeGoal(tx, senior, goal);
  await tx.db.updateTable('recommendations').set({ addedAsGoalId: goal.id }).where('id', '=', id).execute();
  return addProgress(tx, senior, goal);
}
