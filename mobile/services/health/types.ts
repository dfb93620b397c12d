import type { DateRange, IsoDate } from '@keenwell/domain/calendar';
import type { Metric } from '@keenwell/domain/enums';

export type HealthAvailability = 'available' | 'not_installed' | 'unsupported' | 'browser';

/** Unrounded values by local date. A value of 0 means that the store has no data. */
export type DailyValues = Map<IsoDate, number>;

export type HealthReadResult =
  /** A metric whose read failed, or that is listed in `deniedMetrics`, is omitted from `values`. */
  | { status: 'read'; values: Partial<Record<Metric, DailyValues>>; deniedMetrics: Metric[] }
  | { status: 'denied' }
  /** Temporary, as on a locked phone or after a rate limit. Not a denial. */
  | { status: 'failed' };

export interface HealthStore {
  /** Uploaded as each day's `source`. */
  source: string;
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system dialog. Foreground only. */
  requestPermission(): Promise<void>;
  /** Reads whole local days. The result may include dates outside `range`. */
  readDays(range: DateRange): Promise<HealthReadResult>;
  /** Opens the screen where the user grants access, or installs the store. */
  openSettings(): Promise<void>;
}
