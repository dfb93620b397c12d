import type { Goal, GoalRecords } from '../api/goals';
import { type DateRange, getWeekRange, isDateInRange, type IsoDate } from '../calendar';
import type { GoalPeriod, GoalType, Metric, Scope } from '../enums';
import { calculateSum } from '../numbers';

/** The wearable metric that each measured goal type sums. */
export const GOAL_METRICS: Partial<Record<GoalType, Metric>> = {
  steps: 'steps',
  sleep_minutes: 'sleepMinutes',
  active_minutes: 'activeMinutes',
};

/** The scope that a viewer needs, in addition to `goals`, to see a goal's progress. */
export const GOAL_PROGRESS_SCOPES: Record<GoalType, Scope> = {
  steps: 'activity',
  sleep_minutes: 'activity',
  active_minutes: 'activity',
  game_sessions: 'games',
  custom: 'goals',
};

export interface DatedAmount {
  date: IsoDate;
  amount: number;
}

export function getGoalPeriodRange(period: GoalPeriod, date: IsoDate): DateRange {
  return period === 'daily' ? { from: date, to: date } : getWeekRange(date);
}

/** Returns one entry for each reading, round or tap in `records` that counts towards `goal`. */
export function listGoalAmounts(goal: Pick<Goal, 'id' | 'type'>, records: GoalRecords): DatedAmount[] {
  const metric = GOAL_METRICS[goal.type];
  if (metric)
    return records.days
      .filter((day) => day[metric] !== null)
      .map((day) => ({ date: day.date, amount: day[metric] ?? 0 }));
  const entries =
    goal.type === 'game_sessions' ? records.rounds : records.taps.filter(({ goalId }) => goalId === goal.id);
  return entries.map(({ date }) => ({ date, amount: 1 }));
}

/** `progress` is a percentage of the current period's target, rounded down and capped at 100. */
export function calculateProgress(
  goal: Pick<Goal, 'id' | 'type' | 'target' | 'period'>,
  records: GoalRecords,
  today: IsoDate,
) {
  const range = getGoalPeriodRange(goal.period, today);
  const amount = calculateSum(
    listGoalAmounts(goal, records)
      .filter(({ date }) => isDateInRange(date, range))
      .map((entry) => entry.amount),
  );
  return { amount, progress: Math.min(100, Math.floor((100 * amount) / goal.target)) };
}
