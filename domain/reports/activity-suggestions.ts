import type { RecommendationOutcome } from '../api/reports';
import type { IsoDate } from '../calendar';
import type { RiskFlag } from '../enums';
import { getGoalStatus, type StoredGoal } from '../goals/lifecycle';
import { normalizeText } from '../normalization';
import { ACTIVITY_KEYS, type ActivityKey, CATALOGUE } from './catalogue';
import { canIncreaseSteps, getActivityGoal, type PersonalMeans } from './targets';

const MIN_SUGGESTIONS = 2;
const MAX_SUGGESTIONS = 3;

/** The flags that a draft can suggest, most important first. */
export const FLAG_PRIORITY = [
  'activity_decline',
  'cognitive_change',
  'low_activity',
  'short_sleep',
  'long_sleep',
  'low_mental_activity',
] as const;

/** Suitable for anyone. They fill the list when the flags give fewer than `MIN_SUGGESTIONS`. */
const GENERAL_ACTIVITIES: ActivityKey[] = [
  'daily_walk',
  'ring_or_visit',
  'balance',
  'brain_games',
  'strength',
  'learn_something',
  'club_or_group',
  'mediterranean_meal',
  'stand_up',
];

export interface SuggestionInput {
  flags: readonly RiskFlag[];
  means: PersonalMeans;
  /** Whether a `low_steps` alert is still active. */
  isDeclining: boolean;
  /** Whether `means` covers enough days to raise a target from. */
  hasReliableMeans: boolean;
  goals: readonly StoredGoal[];
  previousOutcomes: readonly RecommendationOutcome[];
  today: IsoDate;
}

/** Returns one activity for each of the most important flags. */
export function suggestActivities(input: SuggestionInput): ActivityKey[] {
  const selected: ActivityKey[] = [];
  const selectFirstSuitable = (candidates: readonly ActivityKey[]) => {
    const key = candidates.find(
      (candidate) =>
        isSuitable(candidate, input) && !selected.some((other) => areRedundant(candidate, other)),
    );
    if (key) selected.push(key);
  };
  for (const flag of FLAG_PRIORITY) {
    if (input.flags.includes(flag)) selectFirstSuitable(listActivitiesForFlag(flag));
  }
  for (const key of GENERAL_ACTIVITIES) {
    if (selected.length < MIN_SUGGESTIONS) selectFirstSuitable([key]);
  }
  return selected.slice(0, MAX_SUGGESTIONS);
}

function listActivitiesForFlag(flag: RiskFlag): ActivityKey[] {
  const keys = ACTIVITY_KEYS.filter((key) => CATALOGUE[key].flags.includes(flag));
  // Repeated low test results call for a doctor before they call for games.
  return flag === 'cognitive_change' ? ['book_doctor', ...keys] : keys;
}

function areRedundant(first: ActivityKey, second: ActivityKey): boolean {
  const { type } = CATALOGUE[first].goal;
  return first === second || (type !== 'custom' && type === CATALOGUE[second].goal.type);
}

function isSuitable(key: ActivityKey, input: SuggestionInput): boolean {
  const wasDeclined = input.previousOutcomes.some(
    ({ activityKey, title, state }) =>
      state === 'declined' && (activityKey === key || title === CATALOGUE[key].title),
  );
  if (wasDeclined || isAlreadyAGoal(key, input)) return false;
  if (key === 'back_on_your_feet') return input.isDeclining;
  const { steps, activeMinutes } = input.means;
  const canRaiseTarget = !input.isDeclining && input.hasReliableMeans;
  if (key === 'daily_walk') return canRaiseTarget && steps !== null && canIncreaseSteps(steps);
  if (key === 'brisk_movement') return canRaiseTarget && activeMinutes !== null;
  return true;
}

function isAlreadyAGoal(key: ActivityKey, { goals, means, today }: SuggestionInput): boolean {
  const { type, target } = getActivityGoal(key, means);
  const goalsOfType = goals.filter((goal) => goal.type === type && getGoalStatus(goal, today) === 'active');
  if (type === 'custom')
    return goalsOfType.some(
      ({ customLabel }) => normalizeText(customLabel ?? '') === normalizeText(CATALOGUE[key].title),
    );
  // A step goal from before a decline is out of reach, so a lower recovery target is still useful.
  if (key === 'back_on_your_feet')
    return goalsOfType.some((goal) => goal.period === 'daily' && goal.target <= 1.25 * target);
  return goalsOfType.length > 0;
}
