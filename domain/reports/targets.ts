import type { GoalTerms } from '../api/goals';
import type { ReportFigures } from '../api/reports';
import { formatFrequency } from '../goals/format';
import { LIMITS } from '../limits';
import { roundToMultiple } from '../numbers';
import { type ActivityKey, CATALOGUE } from './catalogue';

const STEP_INCREASE = 500;
const STEP_INCREASE_CEILING = 7000;
const RECOVERY_FACTOR = 1.1;
const ACTIVE_MINUTES_INCREASE = 20;
export const RECOMMENDED_WEEKLY_ACTIVE_MINUTES = 150;
export const ONE_OFF_DAYS = 28;

/** Daily means. `null` means no data, in which case the catalogue's default target applies. */
export interface PersonalMeans {
  steps: number | null;
  lastWeekSteps: number | null;
  activeMinutes: number | null;
}

export function getPersonalMeans({ metrics }: ReportFigures, lastWeekSteps: number | null): PersonalMeans {
  return {
    steps: metrics.steps.current.mean,
    activeMinutes: metrics.activeMinutes.current.mean,
    lastWeekSteps,
  };
}

export function canIncreaseSteps(meanSteps: number): boolean {
  return meanSteps + STEP_INCREASE <= STEP_INCREASE_CEILING;
}

export function getActivityGoal(key: ActivityKey, means: PersonalMeans): GoalTerms {
  const { goal } = CATALOGUE[key];
  return { ...goal, target: Math.min(LIMITS.goalTarget, getPersonalTarget(key, means) ?? goal.target) };
}

function getPersonalTarget(
  key: ActivityKey,
  { steps, lastWeekSteps, activeMinutes }: PersonalMeans,
): number | undefined {
  if (key === 'daily_walk' && steps !== null) {
    return roundToMultiple(Math.max(steps, Math.min(steps + STEP_INCREASE, STEP_INCREASE_CEILING)), 100);
  }
  if (key === 'back_on_your_feet' && lastWeekSteps !== null) {
    return Math.max(100, roundToMultiple(lastWeekSteps * RECOVERY_FACTOR, 100));
  }
  if (key === 'brisk_movement' && activeMinutes !== null) {
    return Math.min(
      RECOMMENDED_WEEKLY_ACTIVE_MINUTES,
      roundToMultiple(7 * activeMinutes + ACTIVE_MINUTES_INCREASE, 5),
    );
  }
  return undefined;
}

export function isOneOffActivity(key: ActivityKey | null): boolean {
  return key !== null && CATALOGUE[key].isOneOff === true;
}

export function formatActivityFrequency(key: ActivityKey | null, goal: GoalTerms): string {
  return isOneOffActivity(key) ? 'Once, within four weeks' : formatFrequency(goal);
}
