import type { Adherence, GoalRecords } from '../api/goals';
import {
  type DateRange,
  getEarlier,
  getLater,
  getWeekdayIndex,
  isDateInAnyRange,
  isDateInRange,
  type IsoDate,
  listDates,
} from '../calendar';
import { calculateSum } from '../numbers';
import type { StoredGoal } from './lifecycle';
import { getGoalPeriodRange, GOAL_METRICS, listGoalAmounts } from './progress';

export interface AdherenceInput extends GoalRecords {
  pauses: readonly DateRange[];
  today: IsoDate;
}

/** Returns the dates, up to `today`, on which `goal` was active, or `null` if it never started. */
export function getActiveRange(goal: StoredGoal, today: IsoDate): DateRange | null {
  if (!goal.startedOn) return null;
  return {
    from: goal.startedOn,
    to: [goal.endDate ?? today, goal.stoppedOn ?? today, today].reduce(getEarlier),
  };
}

/**
 * Counts the days or weeks in `range` in which `goal` was met, each against the target that applied at the time.
 * A period that was not met counts only if it is finished, unpaused, fully within the goal's lifetime and, for a
 * wearable metric, has a reading.
 */
export function calculateAdherence(goal: StoredGoal, input: AdherenceInput, range: DateRange): Adherence {
  const adherence = { metCount: 0, periodCount: 0 };
  const activeRange = getActiveRange(goal, input.today);
  if (!activeRange) return adherence;

  const amounts = listGoalAmounts(goal, input).filter(
    ({ date }) => date <= activeRange.to && !isDateInAnyRange(date, input.pauses),
  );
  const evaluatedRange = {
    from: getLater(range.from, activeRange.from),
    to: getEarlier(range.to, activeRange.to),
  };
  for (const period of listPeriods(goal, evaluatedRange)) {
    const periodAmounts = amounts
      .filter(({ date }) => isDateInRange(date, period))
      .map(({ amount }) => amount);
    const isMet = calculateSum(periodAmounts) >= getTargetOn(goal, period.to);
    const isFinished = period.to < (goal.stoppedOn ?? input.today);
    const isWithinLifetime = period.from >= activeRange.from && period.to <= activeRange.to;
    const isPaused = input.pauses.some((pause) => pause.from <= period.to && pause.to >= period.from);
    const hasData = periodAmounts.length > 0 || !GOAL_METRICS[goal.type];
    if (isMet) adherence.metCount++;
    if (isMet || (isFinished && isWithinLifetime && !isPaused && hasData)) adherence.periodCount++;
  }
  return adherence;
}

export function isMostlyMet({ metCount, periodCount }: Adherence): boolean {
  return metCount >= periodCount / 2;
}

function listPeriods({ period }: StoredGoal, range: DateRange): DateRange[] {
  return listDates(range)
    .filter((date) => period === 'daily' || date === range.from || getWeekdayIndex(date) === 0)
    .map((date) => getGoalPeriodRange(period, date));
}

function getTargetOn(goal: StoredGoal, date: IsoDate): number {
  return goal.previousTargets.find(({ replacedOn }) => date < replacedOn)?.target ?? goal.target;
}
