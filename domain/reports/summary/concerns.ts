import type { ReportFigures } from '../../api/reports';
import type { RiskFlag } from '../../enums';
import { FLAG_PRIORITY } from '../activity-suggestions';
import { formatApproximateSleep, formatApproximateSteps } from './phrases';

const MAX_CONCERNS = 2;

const CONCERN_WRITERS: Record<(typeof FLAG_PRIORITY)[number], (figures: ReportFigures) => string> = {
  activity_decline: describeDecline,
  cognitive_change: () =>
    'Two test results in a row were low. Tiredness or illness can cause that, and it is worth talking it over with your doctor.',
  low_activity: () => 'There is room for a little more movement in your day.',
  short_sleep: (figures) => `Your watch recorded rather short nights, of about ${formatMeanSleep(figures)}.`,
  long_sleep: (figures) =>
    `Your watch recorded long nights, of about ${formatMeanSleep(figures)}, which is worth mentioning to your doctor.`,
  low_mental_activity: () => 'The brain games are there whenever you feel like a round.',
};

/** Describes the two most important of `flags`. */
export function describeConcerns(figures: ReportFigures, flags: readonly RiskFlag[]): string[] {
  return FLAG_PRIORITY.filter((flag) => flags.includes(flag))
    .filter((flag) => flag !== 'low_activity' || !flags.includes('activity_decline'))
    .slice(0, MAX_CONCERNS)
    .map((flag) => CONCERN_WRITERS[flag](figures));
}

function describeDecline({ alerts }: ReportFigures): string {
  const activeAlert = alerts.find(({ kind, resolvedOn }) => kind === 'low_steps' && resolvedOn === null);
  if (!activeAlert) return 'There was a quieter spell in which you walked less than usual.';
  const { weekMean = 0, usual = 0 } = activeAlert.figures;
  return (
    `Lately things have been quieter: about ${formatApproximateSteps(weekMean)} a day, where you usually take ${formatApproximateSteps(usual)}. ` +
    'If something is making it harder to get about, please tell me.'
  );
}

function formatMeanSleep({ metrics }: ReportFigures): string {
  return formatApproximateSleep(metrics.sleepMinutes.current.mean ?? 0);
}
