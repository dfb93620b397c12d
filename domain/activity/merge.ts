import type { UploadedDay } from '../api/activity';
import { getEarlier, getLater, type Instant, type IsoDate } from '../calendar';
import { type Metric, METRICS } from '../enums';
import type { DayReadings } from './summary';

/** A day as stored: each metric has its own read timestamp. */
export type StoredDay = DayReadings & Record<`${Metric}ReadAt`, Instant | null> & { source: string };

export interface MergeResult {
  /** Days to write back, including those in which only a read timestamp advanced. */
  modifiedDays: StoredDay[];
  hasNewValues: boolean;
}

/**
 * Merges per metric: the later `readAt` wins, and an absent metric never erases a stored one. The result does not
 * depend on the order or repetition of uploads. `readAt` is capped at `now`.
 */
export function mergeDays(
  storedDays: readonly StoredDay[],
  uploadedDays: readonly UploadedDay[],
  now: Instant,
): MergeResult {
  const originalDays = new Map(storedDays.map((day) => [day.date, day]));
  const modifiedDays = new Map<IsoDate, StoredDay>();
  for (const upload of uploadedDays) {
    const current =
      modifiedDays.get(upload.date) ?? originalDays.get(upload.date) ?? createEmptyDay(upload.date);
    const merged = mergeDay(current, upload, getEarlier(upload.readAt, now));
    if (merged !== current) modifiedDays.set(upload.date, merged);
  }
  const days = [...modifiedDays.values()];
  const hasNewValues = days.some((day) =>
    METRICS.some((metric) => day[metric] !== (originalDays.get(day.date)?.[metric] ?? null)),
  );
  return { modifiedDays: days, hasNewValues };
}

/** Returns `stored` itself when `upload` changes nothing. */
function mergeDay(stored: StoredDay, upload: UploadedDay, readAt: Instant): StoredDay {
  const merged = { ...stored };
  let isModified = false;
  for (const metric of METRICS) {
    const uploadedValue = upload[metric];
    if (typeof uploadedValue !== 'number') continue;
    const value = Math.round(uploadedValue);
    if (isNewer(readAt, value, stored[`${metric}ReadAt`] ?? '', stored[metric] ?? 0)) {
      merged[metric] = value;
      merged[`${metric}ReadAt`] = readAt;
      isModified = true;
    }
  }
  const hasReading = METRICS.some((metric) => typeof upload[metric] === 'number');
  if (hasReading && isNewer(readAt, upload.source, getLatestReadAt(stored), stored.source)) {
    merged.source = upload.source;
    isModified = true;
  }
  return isModified ? merged : stored;
}

/** Equal timestamps are broken by the larger value, so that arrival order never decides. */
function isNewer<Value>(readAt: Instant, value: Value, storedReadAt: Instant, storedValue: Value): boolean {
  return readAt === storedReadAt ? value > storedValue : readAt > storedReadAt;
}

function getLatestReadAt(day: StoredDay): Instant {
  return METRICS.map((metric) => day[`${metric}ReadAt`] ?? '').reduce(getLater);
}

function createEmptyDay(date: IsoDate): StoredDay {
  return {
    date,
    source: '',
    steps: null,
    activeMinutes: null,
    sleepMinutes: null,
    restingHr: null,
    stepsReadAt: null,
    activeMinutesReadAt: null,
    sleepMinutesReadAt: null,
    restingHrReadAt: null,
  };
}
