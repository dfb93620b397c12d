import type { FlagSuggestion, ReportFigures } from '../api/reports';
import { addDays, type DateRange, getEarlier, isDateInRange } from '../calendar';
import { formatInteger, formatMinutes } from '../numbers';
import type { SeniorHistory } from './history';
import { RECOMMENDED_WEEKLY_ACTIVE_MINUTES } from './targets';

const MIN_DAYS_COVERED = 14;
export const LOW_STEPS_PER_DAY = 3800;
const SHORT_SLEEP_MINUTES = 6 * 60;
const LONG_SLEEP_MINUTES = 10 * 60;
export const DAYS_WITHOUT_GAMES = 14;

export function suggestFlags(
  figures: ReportFigures,
  history: SeniorHistory,
  period: DateRange,
): FlagSuggestion[] {
  return [
    checkLowActivity(figures),
    checkActivityDecline(figures),
    checkSleep(figures),
    checkCognitiveChange(figures),
    checkMentalActivity(history, period),
  ].filter((suggestion) => suggestion !== undefined);
}

function checkLowActivity({ metrics }: ReportFigures): FlagSuggestion | undefined {
  const { mean, daysCovered } = metrics.steps.current;
  const weeklyActiveMinutes = 7 * (metrics.activeMinutes.current.mean ?? 0);
  if (mean === null || daysCovered < MIN_DAYS_COVERED) return undefined;
  if (mean >= LOW_STEPS_PER_DAY || weeklyActiveMinutes >= RECOMMENDED_WEEKLY_ACTIVE_MINUTES) return undefined;
  return {
    flag: 'low_activity',
    reason: `${formatInteger(Math.floor(mean))} steps a day over ${daysCovered} days, under ${formatInteger(LOW_STEPS_PER_DAY)}.`,
  };
}

function checkActivityDecline({ alerts }: ReportFigures): FlagSuggestion | undefined {
  const alert = alerts.findLast(({ kind }) => kind === 'low_steps');
  if (!alert) return undefined;
  const reason = `Steps fell below half of the usual ${formatInteger(alert.figures.usual ?? 0)} a day`;
  return {
    flag: 'activity_decline',
    reason: alert.resolvedOn ? `${reason}. That alert has ended.` : `${reason}.`,
  };
}

function checkSleep({ metrics }: ReportFigures): FlagSuggestion | undefined {
  const { mean, daysCovered } = metrics.sleepMinutes.current;
  if (mean === null || daysCovered < MIN_DAYS_COVERED) return undefined;
  const reason = `${formatMinutes(mean)} a night over ${daysCovered} nights.`;
  if (mean <= SHORT_SLEEP_MINUTES) return { flag: 'short_sleep', reason };
  return mean >= LONG_SLEEP_MINUTES ? { flag: 'long_sleep', reason } : undefined;
}

function checkCognitiveChange({ alerts }: ReportFigures): FlagSuggestion | undefined {
  const hasConcern = alerts.some(({ kind, severity }) => kind === 'test_concern' && severity === 'concern');
  return hasConcern
    ? { flag: 'cognitive_change', reason: 'Two test results in a row were in the concern band.' }
    : undefined;
}

function checkMentalActivity(
  { rounds, signedUpOn, today }: SeniorHistory,
  period: DateRange,
): FlagSuggestion | undefined {
  const to = getEarlier(period.to, today);
  const isAccountOldEnough = signedUpOn <= addDays(to, -DAYS_WITHOUT_GAMES);
  const hasPlayed = rounds.some(({ date }) =>
    isDateInRange(date, { from: addDays(to, 1 - DAYS_WITHOUT_GAMES), to }),
  );
  return isAccountOldEnough && !hasPlayed
    ? { flag: 'low_mental_activity', reason: `No game round for ${DAYS_WITHOUT_GAMES} days or more.` }
    : undefined;
}
