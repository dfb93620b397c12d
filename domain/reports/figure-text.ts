// Sentences for a report's figures. The app and the PDF share them.

import { compareMetric } from '../activity/summary';
import type { GoalDefinition } from '../api/goals';
import type { ReportFigures } from '../api/reports';
import type { Band, Metric, TestType } from '../enums';
import { formatCount, formatFrequency } from '../goals/format';
import { formatInteger, formatMinutes } from '../numbers';
import { formatAdherence } from './summary/phrases';

export const METRIC_NAMES: Record<Metric, string> = {
  steps: 'Steps',
  activeMinutes: 'Active minutes',
  sleepMinutes: 'Sleep',
  restingHr: 'Resting pulse',
};
export const TEST_NAMES: Record<TestType, string> = {
  orientation: 'Orientation',
  recall: 'Recall',
  fluency: 'Fluency',
};

const METRIC_UNITS: Record<Metric, string> = {
  steps: 'a day',
  activeMinutes: 'a day',
  sleepMinutes: 'a night',
  restingHr: 'beats a minute',
};
const BAND_PHRASES: Record<Band, string> = {
  normal: 'in the normal range',
  borderline: 'a little below the normal range',
  concern: 'below the normal range',
};

export function formatMetricValue(metric: Metric, value: number): string {
  return metric === 'sleepMinutes' ? formatMinutes(value) : formatInteger(value);
}

export function formatMetricMean(metric: Metric, mean: number): string {
  return `${formatMetricValue(metric, mean)} ${METRIC_UNITS[metric]}`;
}

/** Returns `undefined` when the period has no value of `metric`. */
export function describeMetric(metric: Metric, { metrics }: ReportFigures): string | undefined {
  const { current, previous } = metrics[metric];
  if (current.mean === null) return undefined;
  const sentence = `${formatMetricMean(metric, current.mean)}, over ${current.daysCovered} of ${formatCount(current.daysInRange, 'day')}.`;
  const change = compareMetric(metric, current, previous);
  if (!change || previous.mean === null) return sentence;
  if (change.direction === 'steady') return `${sentence} About the same as before.`;
  return `${sentence} ${change.direction === 'up' ? 'Up' : 'Down'} from ${formatMetricValue(metric, previous.mean)} before.`;
}

/** Returns one sentence for each test taken, one for the games, and one for each goal. */
export function describeResults({ tests, games, goals }: ReportFigures): string[] {
  const testSentences = tests.flatMap(({ testType, current }) =>
    current
      ? `${TEST_NAMES[testType]} test: ${current.score} of ${current.maxScore}, ${BAND_PHRASES[current.band]}.`
      : [],
  );
  const gameSentences =
    games.roundCount > 0 ? [`Brain games: ${formatCount(games.roundCount, 'round')} played.`] : [];
  const goalSentences = goals.map(
    (goal) => `${formatGoal(goal)}: reached ${formatAdherence(goal.current, goal.period)}.`,
  );
  return [...testSentences, ...gameSentences, ...goalSentences];
}

/** "5,000 steps a day", or "Water the plants, 3 times a week" for a custom goal. */
export function formatGoal(goal: GoalDefinition): string {
  return goal.customLabel
    ? `${goal.customLabel}, ${formatFrequency(goal).toLowerCase()}`
    : formatFrequency(goal);
}
