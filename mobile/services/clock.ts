import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';

export function getNow(): Instant {
  return new Date().toISOString();
}

/** Returns the date of `time` in the device's time zone. */
export function toLocalDate(time: MomentInput): IsoDate {
  return moment(time).format('YYYY-MM-DD');
}

export function getToday(): IsoDate {
  return toLocalDate(Date.now());
}

export function getUtcOffsetMinutes(): number {
  return moment().utcOffset();
}

/** Read from the operating system, because Hermes keeps the previous time zone until the app restarts. */
export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
