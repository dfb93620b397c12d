import { isDeepStrictEqual } from 'node:util';
import type { Goal, GoalInput } from '@keenwell/domain/api/goals';
import type { EventPayload } from '@keenwell/domain/api/timeline';
import { addDays, getEarlier, getLater, type IsoDate } from '@keenwell/domain/calendar';
import { applyGoalEdit, findEndDateError, type StoredGoal } from '@keenwell/domain/goals/lifecycle';
import type { UserTransaction } from '../../context';
import { ForbiddenError, requireRow, ValidationError } from '../../errors';
import { notifyDataChanged } from '../../realtime/notifications';
import { type LockedSenior, lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';
import { addProgress } from './progress';

const MAX_BACKDATE_DAYS = 180;

type GoalChange = Extract<EventPayload, { kind: 'goal_changed' }>['change'];
type SuggestionFields = Omit<StoredGoal, 'status' | 'startedOn' | 'stoppedOn' | 'previousTargets'>;

export function findGoal({ db }: UserTransaction, id: string): Promise<StoredGoal | undefined> {
  return db.selectFrom('goals').selectAll().where('id', '=', id).executeTakeFirst();
}

export function createSuggestedGoal(fields: SuggestionFields): StoredGoal {
  return { ...fields, status: 'suggested', startedOn: null, stoppedOn: null, previousTargets: [] };
}

export async function saveGoal(tx: UserTransaction, id: string, input: GoalInput): Promise<Goal> {
  const senior = await lockSenior(tx, input.seniorId);
  const existing = await findGoal(tx, id);
  if (existing && existing.seniorId !== senior.id) throw new ForbiddenError();
  if (tx.user.role === 'formal') {
    const isOwnSuggestion = input.status === 'suggested' && (!existing || existing.proposedBy === tx.user.id);
    if (!isOwnSuggestion) throw new ForbiddenError('A caregiver can only suggest a goal.');
    if (existing) return addProgress(tx, senior, existing);
  }

  const editedOn = getEditDate(input, senior.today);
  const endDateError =
    input.endDate === existing?.endDate ? undefined : findEndDateError(input.endDate, editedOn);
  if (endDateError) throw new ValidationError('endDate', endDateError);

  const goal = applyGoalEdit(existing ?? createInitialGoal(tx, id, input), input, editedOn);
  await storeGoal(tx, senior, goal, existing);
  return addProgress(tx, senior, goal);
}

export async function archiveGoal(tx: UserTransaction, id: string): Promise<Goal> {
  const senior = await lockSenior(tx, tx.user.id);
  const existing = requireRow(await findGoal(tx, id));
  const goal = applyGoalEdit(existing, { ...existing, status: 'archived' }, senior.today);
  await storeGoal(tx, senior, goal, existing);
  return addProgress(tx, senior, goal);
}

/** Does nothing when `goal` equals `previous`. */
export async function storeGoal(
  tx: UserTransaction,
  senior: LockedSenior,
  goal: StoredGoal,
  previous?: StoredGoal,
): Promise<void> {
  if (isDeepStrictEqual(goal, previous)) return;
  const row = { ...goal, previousTargets: JSON.stringify(goal.previousTargets) };
  if (previous) await tx.db.updateTable('goals').set(row).where('id', '=', goal.id).execute();
  else await tx.db.insertInto('goals').values(row).execute();

  const { type, customLabel, target, period } = goal;
  await notifyDataChanged(tx, senior.id, 'goals');
  await refreshStatus(tx, senior, {
    kind: 'goal_changed',
    change: classifyChange(goal, previous),
    goal: { type, customLabel, target, period },
  });
}

function createInitialGoal({ user, now }: UserTransaction, id: string, input: GoalInput): StoredGoal {
  const { seniorId, type, target, period, customLabel = null, endDate = null } = input;
  const proposedBy = user.role === 'formal' ? user.id : null;
  return createSuggestedGoal({
    id,
    seniorId,
    type,
    customLabel,
    target,
    period,
    endDate,
    isCountOnly: false,
    proposedBy,
    createdAt: now,
  });
}

function getEditDate({ editedOn }: GoalInput, today: IsoDate): IsoDate {
  return getLater(addDays(today, -MAX_BACKDATE_DAYS), getEarlier(editedOn ?? today, today));
}

function classifyChange({ status }: StoredGoal, previous: StoredGoal | undefined): GoalChange {
  if (status === previous?.status) return 'edited';
  if (status === 'active') return previous ? 'accepted' : 'added';
  return status === 'archived' ? 'removed' : status;
}
