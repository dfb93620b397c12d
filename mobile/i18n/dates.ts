import { addDays, addMinutes, type DateRange, type Instant, type IsoDate } from '@keenwell/domain/calendar';
import { t } from 'i18next';
import moment from 'moment';

// Each function takes a date, or an instant that it shows in the device's time zone.

// Alerts count whole days, so 6½ days must read "6 days ago" beside them.
moment.relativeTimeRounding(Math.floor);
moment.relativeTimeThreshold('m', 60);
moment.relativeTimeThreshold('h', 24);
moment.relativeTimeThreshold('d', 31);
moment.relativeTimeThreshold('M', 12);

const isWithinHalfAYear = (time: string) => Math.abs(moment().diff(time, 'months')) < 6;

/** "5 Jan", with the year if `time` is half a year away or more. */
export function formatShortDate(time: IsoDate): string {
  return moment(time).format(isWithinHalfAYear(time) ? 'D\u00a0MMM' : 'D\u00a0MMM YYYY');
}

/** "5 January", with the year if `time` is half a year away or more. */
export function formatLongDate(time: IsoDate): string {
  return moment(time).format(isWithinHalfAYear(time) ? 'D\u00a0MMMM' : 'D\u00a0MMMM YYYY');
}

/** "Tuesday 5 Jan". */
export function formatWeekdayDate(time: IsoDate): string {
  return `${moment(time).format('dddd')} ${formatShortDate(time)}`;
}

/** "Today", "Yesterday" or "Tuesday 5 Jan". */
export function formatDayName(date: IsoDate, today: IsoDate): string {
  if (date === today) return t('common.today');
  return date === addDays(today, -1) ? t('common.yesterday') : formatWeekdayDate(date);
}

export function formatDateRange({ from, to }: DateRange): string {
  return from === to
    ? formatShortDate(from)
    : t('common.dateRange', { from: formatShortDate(from), to: formatShortDate(to) });
}

export function formatTime(time: Instant): string {
  return moment(time).format('HH:mm');
}

export function formatDateTime(time: Instant): string {
  return `${formatShortDate(time)}, ${formatTime(time)}`;
}

/** "2 hours ago". A time within the last minute, or ahead of the device's clock, is "just now". */
export function formatTimeAgo(time: Instant, now: Instant): string {
  return time > addMinutes(now, -1) ? t('common.justNow') : moment(time).from(now);
}
