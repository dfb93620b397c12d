import { type DateRange, datesIn, daysBetween, type IsoDate, isWithin } from '../calendar';
import type { Metric } from '../vocabulary';

/** One day's readings. `null` is absent, which is never the same as zero. */
export type Readings = { date: IsoDate } & Record<Metric, number | null>;

export interface MetricSummary {
  /** Unrounded, over the covered days alone. */
  mean: number | null;
  daysCovered: number;
  daysInRange: number;
}

export interface DayValue {
  date: IsoDate;
  value: number | null;
}

/**
 * A phone reports no active minutes on a day without exercise. So for someone who has active minutes at all,
 * a day with steps and none counts as zero. Apply this before summing or drawing days.
 */
export function withRestDays<Day extends Readings>(
  days: readonly Day[],
  hasActiveMinutes: boolean,
): readonly Day[] {
  if (!hasActiveMinutes) return days;
  return days.map((day) =>
    day.steps !== null && day.activeMinutes === null ? { ...day, activeMinutes: 0 } : day,
  );
}

export function meanOf(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function summarise(days: readonly Readings[], metric: Metric, range: DateRange): MetricSummary {
  const values = days.flatMap((day) => (isWithin(day.date, range) ? (day[metric] ?? []) : []));
  return {
    mean: meanOf(values),
    daysCovered: values.length,
    daysInRange: daysBetween(range.from, range.to) + 1,
  };
}

/** One entry for every date of the range, so that a chart can draw the gaps. */
export function seriesOf(days: readonly Readings[], metric: Metric, range: DateRange): DayValue[] {
  const values = new Map(days.map((day) => [day.date, day[metric]]));
  return datesIn(range).map((date) => ({ date, value: values.get(date) ?? null }));
}
