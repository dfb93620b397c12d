import type { Adherence } from '../../api/goals';
import type { GoalPeriod } from '../../enums';
import { formatCount } from '../../goals/format';
import { roundSteps } from '../../numbers';

/** The summary quotes no mean of fewer days than this. */
export const MIN_DAYS_TO_DESCRIBE = 7;

export function formatApproximateSteps(steps: number): string {
  return formatCount(roundSteps(steps), 'step');
}

/** Rounds to half an hour: "7 hours", "7½ hours". */
export function formatApproximateSleep(minutes: number): string {
  const halfHours = Math.max(2, Math.round(minutes / 30));
  return halfHours % 2 === 0 ? formatCount(halfHours / 2, 'hour') : `${Math.floor(halfHours / 2)}½ hours`;
}

/** "on 17 of 27 days", "in 3 of 4 weeks". */
export function formatAdherence({ metCount, periodCount }: Adherence, period: GoalPeriod): string {
  return period === 'daily'
    ? `on ${metCount} of ${formatCount(periodCount, 'day')}`
    : `in ${metCount} of ${formatCount(periodCount, 'week')}`;
}
