import { buildMetricSeries, summarizeMetric } from '../activity/summary';
import type { ReportFigures } from '../api/reports';
import { type DateRange, getPreviousRange, isDateInRange } from '../calendar';
import { GAMES, type Metric, TEST_TYPES } from '../enums';
import { calculateAdherence } from '../goals/adherence';
import { listTestResults, type TestResult } from '../tests/schedule';
import type { SeniorHistory } from './history';
import { getFinishedDays } from './period';

export function calculateFigures(history: SeniorHistory, period: DateRange): ReportFigures {
  const finishedDays = getFinishedDays(period, history.today);
  const previousPeriod = getPreviousRange(finishedDays);
  const summarize = (metric: Metric) => ({
    current: summarizeMetric(history.days, metric, finishedDays),
    previous: summarizeMetric(history.days, metric, previousPeriod),
    values: buildMetricSeries(history.days, metric, finishedDays).map(({ value }) => value),
  });
  return {
    metrics: {
      steps: summarize('steps'),
      activeMinutes: summarize('activeMinutes'),
      sleepMinutes: summarize('sleepMinutes'),
      restingHr: summarize('restingHr'),
    },
    tests: summarizeTests(history, period),
    games: summarizeGames(history, period, previousPeriod),
    goals: summarizeGoals(history, period, previousPeriod),
    alerts: listAlertsInPeriod(history, period),
    previousAlertCount: listAlertsInPeriod(history, previousPeriod).length,
  };
}

function summarizeTests({ sessions }: SeniorHistory, period: DateRange): ReportFigures['tests'] {
  return TEST_TYPES.map((testType) => {
    const results = listTestResults(sessions, testType);
    return {
      testType,
      current: toTestFigure(results.find(({ date }) => isDateInRange(date, period))),
      previous: toTestFigure(results.find(({ date }) => date < period.from)),
    };
  });
}

function toTestFigure(result: TestResult | undefined) {
  return result
    ? { score: result.score, maxScore: result.maxScore, band: result.band, date: result.date }
    : null;
}

function summarizeGames(
  { rounds }: SeniorHistory,
  period: DateRange,
  previousPeriod: DateRange,
): ReportFigures['games'] {
  const periodRounds = rounds.filter(({ date }) => isDateInRange(date, period));
  const highestLevels = GAMES.map((game) => ({
    game,
    level: periodRounds.reduce(
      (highest, round) => (round.game === game ? Math.max(highest, round.level) : highest),
      0,
    ),
  }));
  return {
    roundCount: periodRounds.length,
    previousRoundCount: rounds.filter(({ date }) => isDateInRange(date, previousPeriod)).length,
    highestLevels: highestLevels.filter(({ level }) => level > 0),
  };
}

function summarizeGoals(
  history: SeniorHistory,
  period: DateRange,
  previousPeriod: DateRange,
): ReportFigures['goals'] {
  return history.goals
    .filter((goal) => !goal.isCountOnly)
    .map((goal) => ({
      type: goal.type,
      customLabel: goal.customLabel,
      target: goal.target,
      period: goal.period,
      current: calculateAdherence(goal, history, period),
      previous: calculateAdherence(goal, history, previousPeriod),
    }))
    .filter(({ current }) => current.periodCount > 0);
}

function listAlertsInPeriod({ alerts }: SeniorHistory, period: DateRange): ReportFigures['alerts'] {
  if (period.to < period.from) return [];
  return alerts.filter(
    ({ startedOn, resolvedOn }) =>
      startedOn <= period.to && (resolvedOn === null || resolvedOn >= period.from),
  );
}
