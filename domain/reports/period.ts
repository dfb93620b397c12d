import { addDays, type DateRange, getEarlier, getLater, type IsoDate } from '../calendar';
import type { SeniorHistory } from './history';

const FIRST_PERIOD_DAYS = 30;
const MAX_DEFAULT_PERIOD_DAYS = 365;

/** The default period ends today, and starts on the first day whose readings `lastReport` did not cover. */
export function getDefaultPeriod(
  lastReport: { periodEnd: IsoDate; sentOn: IsoDate } | undefined,
  today: IsoDate,
): DateRange {
  if (!lastReport) return { from: addDays(today, -FIRST_PERIOD_DAYS), to: today };
  const firstUncoveredDate = getEarlier(addDays(lastReport.periodEnd, 1), lastReport.sentOn);
  return {
    from: getEarlier(today, getLater(firstUncoveredDate, addDays(today, -MAX_DEFAULT_PERIOD_DAYS))),
    to: today,
  };
}

/** Removes the days before the senior's sign-up and first reading, which would otherwise count as gaps. */
export function trimPeriodToHistory(period: DateRange, { signedUpOn, days }: SeniorHistory): DateRange {
  const firstDate = getEarlier(signedUpOn, days[0]?.date ?? signedUpOn);
  return { from: getEarlier(period.to, getLater(period.from, firstDate)), to: period.to };
}

/** Today's readings are partial, so means cover finished days only. The result may be an empty range. */
export function getFinishedDays(period: DateRange, today: IsoDate): DateRange {
  return { from: period.from, to: getEarlier(period.to, addDays(today, -1)) };
}
