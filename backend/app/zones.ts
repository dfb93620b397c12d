import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import moment from 'moment-timezone';

// Named zones are worked out on the server alone, because Hermes gets some of them wrong.

export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;

/** Minutes east of UTC. */
export function offsetAt(instant: Instant, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`Unknown time zone ${timeZone}`);
  return -zone.utcOffset(Date.parse(instant));
}

export function dateAt(instant: Instant, timeZone: string): IsoDate {
  return new Date(Date.parse(instant) + offsetAt(instant, timeZone) * 60_000).toISOString().slice(0, 10);
}

export function startOfDay(date: IsoDate, timeZone: string): Instant {
  return moment.tz(date, 'YYYY-MM-DD', timeZone).toISOString();
}
