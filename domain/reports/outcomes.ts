import { summarizeMetric } from '../activity/summary';
import type { GoalTerms } from '../api/goals';
import type { Recommendation, RecommendationOutcome, RecommendedActivity } from '../api/reports';
import { addDays, getDaysBefore, type IsoDate } from '../calendar';
import { calculateAdherence, getActiveRange } from '../goals/adherence';
import { getGoalStatus, type StoredGoal } from '../goals/lifecycle';
import { GOAL_METRICS, listGoalAmounts } from '../goals/progress';
import type { SeniorHistory } from './history';
import { getFinishedDays } from './period';
import { isOneOffActivity, ONE_OFF_DAYS } from './targets';

export const MEAN_BEFORE_DAYS = 30;
const DEFAULT_TERMS: GoalTerms = { type: 'custom', target: 1, period: 'weekly' };

/** Returns the fields of the suggested goal that "Add as goal" creates. */
export function getRecommendedGoal({ title, goal, activityKey }: RecommendedActivity, today: IsoDate) {
  const terms = goal ?? DEFAULT_TERMS;
  const isOneOff = isOneOffActivity(activityKey);
  return {
    ...terms,
    customLabel: terms.type === 'custom' ? title : null,
    endDate: isOneOff ? addDays(today, ONE_OFF_DAYS) : null,
    isCountOnly: isOneOff || goal === null,
  };
}

export function calculateOutcome(
  recommendation: Recommendation,
  history: SeniorHistory,
): RecommendationOutcome {
  const goal = history.goals.find(({ id }) => id === recommendation.addedAsGoalId);
  const outcome = {
    ...recommendation,
    state: getState(goal, history.today),
    adherence: null,
    tapCount: null,
    meanBefore: null,
    meanSince: null,
  };
  const activeRange = goal && getActiveRange(goal, history.today);
  if (!goal || !activeRange) return outcome;
  if (goal.isCountOnly) return { ...outcome, tapCount: listGoalAmounts(goal, history).length };

  const metric = GOAL_METRICS[goal.type];
  return {
    ...outcome,
    // The senior may have edited the goal, and adherence is measured against its current terms.
    goal: { type: goal.type, target: goal.target, period: goal.period },
    adherence: calculateAdherence(goal, history, activeRange),
    meanBefore: metric
      ? summarizeMetric(history.days, metric, getDaysBefore(activeRange.from, MEAN_BEFORE_DAYS)).mean
      : null,
    meanSince: metric
      ? summarizeMetric(history.days, metric, getFinishedDays(activeRange, history.today)).mean
      : null,
  };
}

function getState(goal: StoredGoal | undefined, today: IsoDate): RecommendationOutcome['state'] {
  if (!goal) return 'not_added';
  const status = getGoalStatus(goal, today);
  if (status === 'suggested' || status === 'active') return status;
  return goal.startedOn ? 'stopped' : 'declined';
}
