import type { Goal, GoalInput } from '../api/goals';
import type { IsoDate } from '../calendar';
import type { GoalStatus } from '../enums';

/** `completed` is never stored: `getGoalStatus` derives it from the end date. */
type StoredStatus = Exclude<GoalStatus, 'completed'>;

export interface StoredGoal extends Omit<Goal, 'status' | 'progress' | 'amount' | 'adherence'> {
  status: StoredStatus;
  startedOn: IsoDate | null;
  stoppedOn: IsoDate | null;
  /** Set when the recommendation behind it had no regular target: it is reported as a count, never as met. */
  isCountOnly: boolean;
  /** Oldest first. Each `target` applied until the day before its `replacedOn`. */
  previousTargets: { target: number; replacedOn: IsoDate }[];
}

/** Transitions that are not listed are ignored, so that a replayed request cannot undo a later decision. */
const ALLOWED_TRANSITIONS: Record<StoredStatus, readonly StoredStatus[]> = {
  suggested: ['active', 'declined', 'archived'],
  declined: ['active', 'archived'],
  active: ['archived'],
  archived: [],
};

export function getGoalStatus(
  { status, endDate }: Pick<Goal, 'status' | 'endDate'>,
  today: IsoDate,
): GoalStatus {
  if (status !== 'active' && status !== 'completed') return status;
  return endDate !== null && endDate < today ? 'completed' : 'active';
}

/** Returns the user-facing error for a new end date that is before `today`. */
export function findEndDateError(endDate: IsoDate | null | undefined, today: IsoDate): string | undefined {
  return endDate && endDate < today ? 'That date has passed. Choose today or a later day.' : undefined;
}

/** Returns `goal` with `input` applied from `editedOn`. A change of type or period restarts its history. */
export function applyGoalEdit(goal: StoredGoal, input: GoalInput, editedOn: IsoDate): StoredGoal {
  const status = input.status === 'completed' ? 'active' : input.status;
  const isAllowed = status === goal.status || ALLOWED_TRANSITIONS[goal.status].includes(status);
  if (goal.status === 'archived' || !isAllowed) return goal;
  if (status === 'archived') return { ...goal, status, stoppedOn: editedOn };

  const edited = {
    ...goal,
    status,
    type: input.type,
    customLabel: input.type === 'custom' ? (input.customLabel ?? null) : null,
    target: input.target,
    period: input.period,
    endDate: input.endDate ?? null,
  };
  if (status !== 'active') return edited;
  if (goal.status !== 'active' || input.type !== goal.type || input.period !== goal.period) {
    return { ...edited, startedOn: editedOn, previousTargets: [] };
  }
  if (input.target === goal.target) return edited;
  return {
    ...edited,
    previousTargets: [...goal.previousTargets, { target: goal.target, replacedOn: editedOn }],
  };
}

/** Returns the active goal that accepting `suggestion` offers to replace: same measured type and period. */
export function findReplaceableGoal<Candidate extends Pick<Goal, 'id' | 'type' | 'period' | 'status'>>(
  suggestion: Pick<Goal, 'id' | 'type' | 'period'>,
  goals: readonly Candidate[],
): Candidate | undefined {
  if (suggestion.type === 'custom') return undefined;
  return goals.find(
    ({ id, status, type, period }) =>
      id !== suggestion.id && status === 'active' && type === suggestion.type && period === suggestion.period,
  );
}
