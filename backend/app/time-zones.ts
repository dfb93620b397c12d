import { addMinutes, type Instant, type IsoDate } from '@keenwell/domain/calendar';
import moment from 'moment-timezone';

// Named time zones are resolved only on the server, because Hermes mishandles some of them.

const TIME_ZONE_NAMES = new Set(moment.tz.names());

export function isTimeZone(name: string): boolean {
  return TIME_ZONE_NAMES.has(name);
}

/** Returns minutes east of UTC. */
export function getUtcOffset(instant: Instant, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`timeZone "${timeZone}" is not an IANA time zone`);
  return Math.round(-zone.utcOffset(Date.parse(instant)));
}

export function getLocalDate(instant: Instant, timeZone: string): IsoDate {
  return addMinutes(instant, getUtcOffset(instant, timeZone)).slice(0, 10);
}

export function getStartOfDay(date: IsoDate, timeZone: string): Instant {
  return moment.tz(date, 'YYYY-MM-DD', timeZone).toISOString();
}
