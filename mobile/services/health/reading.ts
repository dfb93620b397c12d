// Logic that the iOS and Android adapters share.

import type { UploadedDay } from '@keenwell/domain/api/activity';
import { addDays, type DateRange, type Instant, listDates } from '@keenwell/domain/calendar';
import { type Metric, METRICS } from '@keenwell/domain/enums';
import moment from 'moment';
import type { DailyValues } from './types';

export interface QueryWindow {
  start: Instant;
  end: Instant;
}

/**
 * The window starts one day early, to include the evening part of the first night. It ends at the next midnight even
 * for today, because Health Connect prorates a whole-day record when a query ends at the current time.
 */
export function getQueryWindow({ from, to }: DateRange): QueryWindow {
  return { start: moment(addDays(from, -1)).toISOString(), end: moment(addDays(to, 1)).toISOString() };
}

/** Each metric succeeds or fails independently. Failed ones are omitted. */
export async function readMetrics(
  metrics: readonly Metric[],
  readMetric: (metric: Metric) => Promise<DailyValues>,
) {
  const values: Partial<Record<Metric, DailyValues>> = {};
  await Promise.allSettled(metrics.map(async (metric) => (values[metric] = await readMetric(metric))));
  return values;
}

/** Rounds once per day. A 0 becomes absent, and a day without any value is omitted. */
export function toUploadedDays(
  values: Partial<Record<Metric, DailyValues>>,
  range: DateRange,
  origin: Pick<UploadedDay, 'source' | 'readAt'>,
): UploadedDay[] {
  const days = listDates(range).map((date) => {
    const day: UploadedDay = { date, ...origin };
    for (const metric of METRICS) {
      const value = Math.round(values[metric]?.get(date) ?? 0);
      if (value > 0) day[metric] = value;
    }
    return day;
  });
  return days.filter((day) => METRICS.some((metric) => metric in day));
}
