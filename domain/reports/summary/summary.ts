import escapeHtml from 'escape-html';
import type { RecommendationOutcome, RecommendedActivity, ReportFigures } from '../../api/reports';
import type { RiskFlag } from '../../enums';
import { formatCount } from '../../goals/format';
import { isOneOffActivity } from '../targets';
import { describeConcerns } from './concerns';
import { MIN_DAYS_TO_DESCRIBE } from './phrases';
import { describeSuccesses } from './praise';

interface SummaryInput {
  seniorName: string;
  figures: ReportFigures;
  flags: readonly RiskFlag[];
  previousOutcomes: readonly RecommendationOutcome[];
  nextStep: RecommendedActivity | undefined;
}

/** Returns the proposed summary as HTML: what went well, two concerns at most, and one next step. */
export function writeSummary({
  seniorName,
  figures,
  flags,
  previousOutcomes,
  nextStep,
}: SummaryInput): string {
  const escapedOutcomes = previousOutcomes.map((outcome) => ({
    ...outcome,
    title: escapeHtml(outcome.title),
  }));
  const successes = describeSuccesses(figures, flags, escapedOutcomes);
  const paragraphs = [
    seniorName ? `Dear ${escapeHtml(seniorName)},` : '',
    successes.length > 0 ? successes.join(' ') : 'Thank you for sharing how you are getting on.',
    describeConcerns(figures, flags).join(' '),
    `${describeDataCoverage(figures)} ${describeWatchProblem(figures)}`.trim(),
    nextStep ? describeNextStep(nextStep) : 'Please keep going with your goals.',
  ];
  return paragraphs
    .filter((text) => text !== '')
    .map((text) => `<p>${text}</p>`)
    .join('');
}

function describeWatchProblem({ alerts }: ReportFigures): string {
  const hasStopped = alerts.some(
    ({ kind, resolvedOn }) => (kind === 'no_sync' || kind === 'no_steps') && resolvedOn === null,
  );
  return hasStopped
    ? 'Your watch has sent no steps lately. Please check that it is charged and on your wrist.'
    : '';
}

function describeDataCoverage({ metrics }: ReportFigures): string {
  const { daysCovered, daysInRange } = metrics.steps.current;
  if (daysInRange < MIN_DAYS_TO_DESCRIBE)
    return 'This report covers less than a week, so it is too early to see a pattern.';
  if (daysCovered === 0)
    return 'I have no step counts for this period, so I cannot say how much you have been moving.';
  if (daysCovered < MIN_DAYS_TO_DESCRIBE || daysCovered < daysInRange / 2) {
    return `I have step counts for only ${daysCovered} of ${formatCount(daysInRange, 'day')}, so this is not the whole picture.`;
  }
  return '';
}

function describeNextStep({ title, frequency, goal, activityKey }: RecommendedActivity): string {
  const introduction = `One next step that may help: <b>${title}</b>`;
  if (isOneOffActivity(activityKey)) return `${introduction}.`;
  return goal?.type === 'custom'
    ? `${introduction}, ${frequency.toLowerCase()}.`
    : `${introduction}. Aim for ${frequency}.`;
}
