import { getLastWeek } from '../activity/baseline';
import { summarizeMetric } from '../activity/summary';
import type { ReportDraft, ReportOutcomes } from '../api/reports';
import type { DateRange } from '../calendar';
import { suggestActivities } from './activity-suggestions';
import { CATALOGUE } from './catalogue';
import { calculateFigures } from './figures';
import { suggestFlags } from './flag-suggestions';
import type { SeniorHistory } from './history';
import { MIN_DAYS_TO_DESCRIBE } from './summary/phrases';
import { writeSummary } from './summary/summary';
import { formatActivityFrequency, getActivityGoal, getPersonalMeans } from './targets';

interface DraftInput {
  senior: { id: string; displayName: string };
  period: DateRange;
  history: SeniorHistory;
  outcomes: ReportOutcomes;
}

/** `createId` names the proposed recommendations. */
export function prepareDraft(
  { senior, period, history, outcomes }: DraftInput,
  createId: () => string,
): ReportDraft {
  const { goals, today } = history;
  const figures = calculateFigures(history, period);
  const flagSuggestions = suggestFlags(figures, history, period);
  const flags = flagSuggestions.map(({ flag }) => flag);

  const activeDecline = history.alerts.find(
    ({ kind, resolvedOn }) => kind === 'low_steps' && resolvedOn === null,
  );
  const lastWeekSteps =
    activeDecline?.figures.weekMean ?? summarizeMetric(history.days, 'steps', getLastWeek(today)).mean;
  const means = getPersonalMeans(figures, lastWeekSteps);
  const activityKeys = suggestActivities({
    flags,
    means,
    isDeclining: activeDecline !== undefined,
    hasReliableMeans: figures.metrics.steps.current.daysCovered >= MIN_DAYS_TO_DESCRIBE,
    goals,
    previousOutcomes: outcomes.items,
    today,
  });
  const recommendations = activityKeys.map((activityKey) => {
    const goal = getActivityGoal(activityKey, means);
    return {
      id: createId(),
      title: CATALOGUE[activityKey].title,
      frequency: formatActivityFrequency(activityKey, goal),
      goal,
      activityKey,
    };
  });

  return {
    seniorId: senior.id,
    periodStart: period.from,
    periodEnd: period.to,
    summary: writeSummary({
      seniorName: senior.displayName,
      figures,
      flags,
      previousOutcomes: outcomes.items,
      nextStep: recommendations[0],
    }),
    riskFlags: flags,
    recommendations,
    figures,
    flagSuggestions,
    lastWeekSteps,
    outcomes,
  };
}
