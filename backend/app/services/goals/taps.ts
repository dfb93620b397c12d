import type { GoalTap, GoalTapInput } from '@keenwell/domain/api/goals';
import { addDays } from '@keenwell/domain/calendar';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { requireRow, ValidationError } from '../../errors';
import { notifyDataChanged } from '../../realtime/notifications';
import { lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';
import { findGoal } from './editing';

export async function saveGoalTap(tx: UserTransaction, id: string, input: GoalTapInput): Promise<GoalTap> {
  const senior = await lockSenior(tx, tx.user.id);
  const goal = requireRow(await findGoal(tx, input.goalId));
  if (goal.type !== 'custom') throw new ValidationError('goalId', 'This goal is counted for you.');
  if (input.date > addDays(senior.today, 1))
    throw new ValidationError('date', 'This date is later than tomorrow.');

  const tap = await tx.db
    .insertInto('goalTaps')
    .values({ ...input, id, seniorId: senior.id })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ undone: sql`goal_taps.undone or excluded.undone` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyDataChanged(tx, senior.id, 'goals');
  await refreshStatus(tx, senior);
  return tap;
}
