import type { UploadedDay } from '../api/activity';
import { addDays, type IsoDate } from '../calendar';
import { type Metric, METRICS } from '../enums';
import { formatInteger } from '../numbers';

const MAX_AGE_DAYS = 400;

const METRIC_BOUNDS: Record<Metric, { label: string; min: number; max: number }> = {
  steps: { label: 'Steps', min: 0, max: 200_000 },
  activeMinutes: { label: 'Active minutes', min: 0, max: 1440 },
  sleepMinutes: { label: 'Minutes of sleep', min: 0, max: 1440 },
  restingHr: { label: 'The resting pulse', min: 20, max: 250 },
};

function isValidDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

/** Returns the user-facing reason why `day` is impossible, or `undefined` when it is valid. */
export function findDayError(day: UploadedDay, today: IsoDate): string | undefined {
  if (!isValidDate(day.date)) return 'This is not a real date.';
  if (day.date > addDays(today, 1)) return 'This date is later than tomorrow.';
  if (day.date < addDays(today, -MAX_AGE_DAYS)) return `This date is over ${MAX_AGE_DAYS} days old.`;
  for (const metric of METRICS) {
    const value = day[metric];
    const { label, min, max } = METRIC_BOUNDS[metric];
    if (typeof value === 'number' && (value < min || value > max)) {
      return `${label} must be from ${min} to ${formatInteger(max)}.`;
    }
  }
  return undefined;
}
