import { type DayReadings, summarizeMetric } from '../activity/summary';
import { getDaysBefore, type IsoDate } from '../calendar';
import type { GoalPeriod, GoalType } from '../enums';
import { LIMITS } from '../limits';
import { roundToMultiple } from '../numbers';
import { GOAL_METRICS } from './progress';

const DEFAULT_DAILY_TARGETS: Record<GoalType, number> = {
  steps: 4000,
  sleep_minutes: 420,
  active_minutes: 20,
  game_sessions: 1,
  custom: 1,
};

/** Returns the daily mean of the last 30 days for a measured goal `type`, or `null` without data. */
export function getRecentMean(type: GoalType, days: readonly DayReadings[], today: IsoDate): number | null {
  const metric = GOAL_METRICS[type];
  return metric ? summarizeMetric(days, metric, getDaysBefore(today, 30)).mean : null;
}

/** Returns the target that a goal form starts with: the senior's own `dailyMean`, rounded, or else a default. */
export function getInitialTarget(type: GoalType, period: GoalPeriod, dailyMean: number | null): number {
  const roundedMean = roundToMultiple(dailyMean ?? 0, type === 'steps' ? 100 : 5);
  return Math.min(
    LIMITS.goalTarget,
    (roundedMean || DEFAULT_DAILY_TARGETS[type]) * (period === 'weekly' ? 7 : 1),
  );
}
