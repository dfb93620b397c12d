import type { Alert, Badge, CaseloadRow } from '../api/caseload';
import { addDays, compareChronologically, type IsoDate } from '../calendar';
import { TRIAGE_GROUPS } from '../enums';

const FOLLOW_UP_DAYS = 7;
const REPORT_INTERVAL_DAYS = 30;
const WORSENED_STEPS_RATIO = 0.75;

type Triage = CaseloadRow['triage'];
type AlertState = Pick<Alert, 'severity' | 'figures'>;

export function getDefaultFollowUpDate(today: IsoDate): IsoDate {
  return addDays(today, FOLLOW_UP_DAYS);
}

/** `referenceDate` is the date of the caregiver's last report for the senior, or else the start of the assignment. */
export function getReportDueDate(referenceDate: IsoDate): IsoDate {
  return addDays(referenceDate, REPORT_INTERVAL_DAYS);
}

/** True for a higher severity, a newer concern result, or a week's mean that is at least a quarter lower. */
export function hasAlertWorsened(previous: AlertState, current: AlertState): boolean {
  if (previous.severity === 'watch' && current.severity === 'concern') return true;
  if ((current.figures.finishedAt ?? '') > (previous.figures.finishedAt ?? '')) return true;
  const previousMean = previous.figures.weekMean ?? 0;
  return (
    previousMean > 0 && (current.figures.weekMean ?? previousMean) <= WORSENED_STEPS_RATIO * previousMean
  );
}

export function getBadgeTriage({ handled, handling, severity, startedOn }: Badge, today: IsoDate): Triage {
  if (!handled || !handling) return { group: severity, since: startedOn };
  return { group: handling.followUpOn <= today ? 'follow_up' : 'rest', since: handling.followUpOn };
}

/** Comparator: the most urgent group first, and the oldest first within a group. */
export function compareTriage(first: Triage, second: Triage): number {
  return (
    TRIAGE_GROUPS.indexOf(first.group) - TRIAGE_GROUPS.indexOf(second.group) ||
    compareChronologically(first.since, second.since)
  );
}

/** `badges` is sorted most urgent first. */
export function getSeniorTriage(badges: readonly Badge[], reportDueOn: IsoDate, today: IsoDate): Triage {
  const badgeTriage = badges[0] && getBadgeTriage(badges[0], today);
  if (badgeTriage && badgeTriage.group !== 'rest') return badgeTriage;
  return { group: reportDueOn <= today ? 'report_due' : 'rest', since: reportDueOn };
}

const nameCollator = new Intl.Collator('en');

export function compareCaseloadRows(first: CaseloadRow, second: CaseloadRow): number {
  return (
    compareTriage(first.triage, second.triage) || nameCollator.compare(first.displayName, second.displayName)
  );
}

export function needsAttention({ triage }: CaseloadRow): boolean {
  return triage.group !== 'report_due' && triage.group !== 'rest';
}

export function isReportDue({ reportDueOn, today }: CaseloadRow): boolean {
  return reportDueOn <= today;
}
