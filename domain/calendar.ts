/** A calendar date, `YYYY-MM-DD`. It has no zone, and sorts as text. */
export type IsoDate = string;
/** A moment in UTC as `toISOString()` writes it, so it sorts as text too. */
export type Instant = string;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` comes first. */
export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function datesIn({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, day) => addDays(from, day));
}

export function isWithin(date: IsoDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** The `count` days that end the day before `date`. */
export function daysBefore(date: IsoDate, count: number): DateRange {
  return { from: addDays(date, -count), to: addDays(date, -1) };
}

/** The range of the same length that ends just before this one. */
export function rangeBefore({ from, to }: DateRange): DateRange {
  return daysBefore(from, daysBetween(from, to) + 1);
}

/** Weeks run from Monday to Sunday. */
export function weekOf(date: IsoDate): DateRange {
  const sinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return { from: addDays(date, -sinceMonday), to: addDays(date, 6 - sinceMonday) };
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

/** For two dates, or two instants. */
export const earlier = (a: string, b: string): string => (a < b ? a : b);
export const later = (a: string, b: string): string => (a > b ? a : b);
