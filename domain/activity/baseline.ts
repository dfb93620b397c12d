import {
  addDays,
  type DateRange,
  getDaysBefore,
  isDateInAnyRange,
  isDateInRange,
  type IsoDate,
} from '../calendar';
import { calculateMean } from '../numbers';

const WEEK_DAYS = 7;
const BASELINE_DAYS = 30;
const MIN_BASELINE_DAYS = 14;
const MAX_BASELINE_DAYS = 180;

/** Days before today that `calculateUsual` reads when the 30 days before the week have enough data. */
export const SHORT_LOOKBACK_DAYS = WEEK_DAYS + BASELINE_DAYS;
/** Days before today that `calculateUsual` reads at most. */
export const FULL_LOOKBACK_DAYS = WEEK_DAYS + MAX_BASELINE_DAYS;

export interface RecordedValue {
  date: IsoDate;
  value: number;
}

/** Returns the last 7 finished days. */
export function getLastWeek(today: IsoDate): DateRange {
  return getDaysBefore(today, WEEK_DAYS);
}

/**
 * Returns the mean of the 30 days before the last week, excluding `pauses`. With fewer than 14 values there, it
 * extends back until it has 14, and returns `null` if 180 days do not have them. `values` is sorted oldest first.
 */
export function calculateUsual(
  values: readonly RecordedValue[],
  today: IsoDate,
  pauses: readonly DateRange[],
): number | null {
  const fullRange = getDaysBefore(getLastWeek(today).from, MAX_BASELINE_DAYS);
  const candidates = values.filter(
    ({ date }) => isDateInRange(date, fullRange) && !isDateInAnyRange(date, pauses),
  );
  if (candidates.length < MIN_BASELINE_DAYS) return null;

  const shortRangeStart = addDays(today, -SHORT_LOOKBACK_DAYS);
  const recentCount = candidates.filter(({ date }) => date >= shortRangeStart).length;
  return calculateMean(candidates.slice(-Math.max(recentCount, MIN_BASELINE_DAYS)).map(({ value }) => value));
}
