/** A calendar date, `YYYY-MM-DD`, with no time zone. String comparison gives chronological order. */
export type IsoDate = string;
/** A UTC timestamp in `toISOString()` format. String comparison gives chronological order. */
export type Instant = string;

/** `from` and `to` are both inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 when `to` is before `from`. */
export function countDaysInRange({ from, to }: DateRange): number {
  return Math.max(0, countDaysBetween(from, to) + 1);
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countDaysInRange(range) }, (_, index) => addDays(range.from, index));
}

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function isDateInAnyRange(date: IsoDate, ranges: readonly DateRange[]): boolean {
  return ranges.some((range) => isDateInRange(date, range));
}

/** Returns the range of `dayCount` days that ends the day before `date`. */
export function getDaysBefore(date: IsoDate, dayCount: number): DateRange {
  return { from: addDays(date, -dayCount), to: addDays(date, -1) };
}

/** Returns the range of equal length that ends the day before `range.from`. */
export function getPreviousRange(range: DateRange): DateRange {
  return getDaysBefore(range.from, countDaysInRange(range));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const monday = addDays(date, -getWeekdayIndex(date));
  return { from: monday, to: addDays(monday, 6) };
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

// The functions below take two dates or two instants.

export function getEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLater(first: string, second: string): string {
  return first > second ? first : second;
}

/** Comparator for ascending order. */
export function compareChronologically(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
