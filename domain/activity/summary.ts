import { countDaysInRange, type DateRange, isDateInRange, type IsoDate, listDates } from '../calendar';
import type { Metric } from '../enums';
import { calculateMean } from '../numbers';

/** One day's readings. `null` means absent, which is distinct from zero. */
export type DayReadings = { date: IsoDate } & Record<Metric, number | null>;

export interface MetricSummary {
  /** Unrounded mean of the days that have a value. */
  mean: number | null;
  daysCovered: number;
  daysInRange: number;
}

export interface DayValue {
  date: IsoDate;
  value: number | null;
}

/**
 * Health stores report no active minutes for a day without exercise. When `hasActiveMinutes` is true, this sets
 * `activeMinutes` to 0 on days that have steps. Call it before aggregating or charting `days`.
 */
export function fillRestDays(days: readonly DayReadings[], hasActiveMinutes: boolean): DayReadings[] {
  return days.map((day) =>
    hasActiveMinutes && day.steps !== null && day.activeMinutes === null ? { ...day, activeMinutes: 0 } : day,
  );
}

/** Returns the values of `metric` in `range`, skipping absent ones. */
function listMetricValues(days: readonly DayReadings[], metric: Metric, range: DateRange): number[] {
  return days
    .filter((day) => isDateInRange(day.date, range))
    .map((day) => day[metric])
    .filter((value) => value !== null);
}

export function summarizeMetric(
  days: readonly DayReadings[],
  metric: Metric,
  range: DateRange,
): MetricSummary {
  const values = listMetricValues(days, metric, range);
  return { mean: calculateMean(values), daysCovered: values.length, daysInRange: countDaysInRange(range) };
}

/** Returns one entry per date in `range`, with `null` for gaps. */
export function buildMetricSeries(
  days: readonly DayReadings[],
  metric: Metric,
  range: DateRange,
): DayValue[] {
  const valuesByDate = new Map(days.map((day) => [day.date, day[metric]]));
  return listDates(range).map((date) => ({ date, value: valuesByDate.get(date) ?? null }));
}

export interface MetricChange {
  direction: 'up' | 'down' | 'steady';
  /** Absolute difference of the means, in the metric's unit. */
  difference: number;
  /** `null` when the previous mean is 0. */
  percent: number | null;
}

const MIN_DAYS_TO_COMPARE = 3;
/** Differences below these values are treated as noise. */
const MIN_DIFFERENCE: Record<Metric, number> = {
  steps: 400,
  activeMinutes: 5,
  sleepMinutes: 20,
  restingHr: 3,
};

/** Returns `null` when either period covers fewer than 3 days. */
export function compareMetric(
  metric: Metric,
  current: MetricSummary,
  previous: MetricSummary,
): MetricChange | null {
  if (current.mean === null || previous.mean === null) return null;
  if (Math.min(current.daysCovered, previous.daysCovered) < MIN_DAYS_TO_COMPARE) return null;
  const difference = Math.abs(current.mean - previous.mean);
  const percent = previous.mean === 0 ? null : Math.round((100 * difference) / previous.mean);
  if (difference < MIN_DIFFERENCE[metric]) return { direction: 'steady', difference, percent };
  return { direction: current.mean > previous.mean ? 'up' : 'down', difference, percent };
}
