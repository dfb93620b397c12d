import { compareMetric } from '../../activity/summary';
import type { RecommendationOutcome, ReportFigures } from '../../api/reports';
import type { RiskFlag } from '../../enums';
import { isMostlyMet } from '../../goals/adherence';
import { formatCount } from '../../goals/format';
import { LOW_STEPS_PER_DAY } from '../flag-suggestions';
import {
  formatAdherence,
  formatApproximateSleep,
  formatApproximateSteps,
  MIN_DAYS_TO_DESCRIBE,
} from './phrases';

const MAX_SENTENCES = 3;
const GOOD_SLEEP_MINUTES = { min: 6.75 * 60, max: 9 * 60 };

/** Returns up to three sentences on what went well. The outcome of the previous report's advice comes first. */
export function describeSuccesses(
  figures: ReportFigures,
  flags: readonly RiskFlag[],
  outcomes: readonly RecommendationOutcome[],
): string[] {
  const sentences = [
    outcomes.map(describeFollowedAdvice).find((sentence) => sentence !== undefined),
    flags.includes('activity_decline') ? undefined : describeSteps(figures),
    flags.includes('cognitive_change') ? undefined : describeTests(figures),
    describeSleep(figures),
    flags.includes('low_mental_activity') ? undefined : describeGames(figures),
  ];
  return sentences.filter((sentence) => sentence !== undefined).slice(0, MAX_SENTENCES);
}

function describeFollowedAdvice({
  title,
  goal,
  adherence,
  tapCount,
}: RecommendationOutcome): string | undefined {
  if (tapCount) return `You followed up on “${title}” from your last report. Thank you.`;
  if (!goal || !adherence?.metCount) return undefined;
  const encouragement = isMostlyMet(adherence) ? 'Well done.' : 'That is a start.';
  return `You took up “${title}” from your last report, and reached your goal <b>${formatAdherence(adherence, goal.period)}</b>. ${encouragement}`;
}

function describeSteps({ metrics: { steps } }: ReportFigures): string | undefined {
  const { mean, daysCovered } = steps.current;
  if (mean === null || daysCovered < MIN_DAYS_TO_DESCRIBE) return undefined;
  const sentence = `You walked about <b>${formatApproximateSteps(mean)} a day</b>`;
  if (compareMetric('steps', steps.current, steps.previous)?.direction === 'up')
    return `${sentence}, which is more than before.`;
  return mean >= LOW_STEPS_PER_DAY ? `${sentence}, which is good going.` : undefined;
}

function describeTests({ tests }: ReportFigures): string | undefined {
  const bands = tests.flatMap(({ current }) => current?.band ?? []);
  if (bands.length === 0 || bands.some((band) => band !== 'normal')) return undefined;
  return bands.length === 1
    ? 'Your latest test result was in the normal range.'
    : 'Your latest test results were in the normal range.';
}

function describeSleep({ metrics }: ReportFigures): string | undefined {
  const { mean, daysCovered } = metrics.sleepMinutes.current;
  if (mean === null || daysCovered < MIN_DAYS_TO_DESCRIBE) return undefined;
  return mean >= GOOD_SLEEP_MINUTES.min && mean <= GOOD_SLEEP_MINUTES.max
    ? `You slept about ${formatApproximateSleep(mean)} a night.`
    : undefined;
}

function describeGames({ games }: ReportFigures): string | undefined {
  return games.roundCount > 0
    ? `You played ${formatCount(games.roundCount, 'round')} of brain games.`
    : undefined;
}
