import type { IsoDate } from '../calendar';

const MINUTE_MS = 60_000;
const MAX_GAP_MS = 120 * MINUTE_MS;

/** Epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

function sortByStart(intervals: readonly Interval[]): Interval[] {
  return [...intervals].sort((first, second) => first.start - second.start);
}

/** Returns the parts of `interval` that `exclusions` do not cover. */
export function subtractIntervals(interval: Interval, exclusions: readonly Interval[]): Interval[] {
  const remaining: Interval[] = [];
  let start = interval.start;
  for (const exclusion of sortByStart(exclusions)) {
    remaining.push({ start, end: Math.min(exclusion.start, interval.end) });
    start = Math.max(start, exclusion.end);
  }
  return [...remaining, { start, end: interval.end }].filter((part) => part.end > part.start);
}

/**
 * Sums the union of `asleepIntervals`, so that overlapping sources count once. Intervals at most two hours apart form
 * one episode, which is credited to the date on which it ends.
 */
export function sumSleepByDate(
  asleepIntervals: readonly Interval[],
  toLocalDate: (time: number) => IsoDate,
): Map<IsoDate, number> {
  const episodes: { end: number; asleepMs: number }[] = [];
  for (const { start, end } of sortByStart(asleepIntervals)) {
    const episode = episodes.at(-1);
    if (episode && start - episode.end <= MAX_GAP_MS) {
      episode.asleepMs += Math.max(0, end - Math.max(start, episode.end));
      episode.end = Math.max(episode.end, end);
    } else {
      episodes.push({ end, asleepMs: end - start });
    }
  }

  const minutesByDate = new Map<IsoDate, number>();
  for (const { end, asleepMs } of episodes) {
    const date = toLocalDate(end);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + asleepMs / MINUTE_MS);
  }
  return minutesByDate;
}
