import type { Alert, Badge, CaseloadRow, Handling } from '../api/caseload';
import type { IsoDate } from '../calendar';
import { isSilencedByPause, type TrackingStatus } from './status';
import { compareTriage, getBadgeTriage, getSeniorTriage, hasAlertWorsened } from './triage';

/** The part of a caseload row that is the same for every caregiver. The senior's status row stores it. */
export type StatusSnapshot = TrackingStatus & Pick<CaseloadRow, 'displayName' | 'birthYear'>;

export interface StoredHandling extends Handling {
  /** The alert's state at the time of the handling. */
  alertState: Pick<Alert, 'severity' | 'figures'>;
}

interface AssignedSenior {
  id: string;
  version: number;
  reportDueOn: IsoDate;
  snapshot: StatusSnapshot;
}

export function buildCaseloadRow(
  { id, version, reportDueOn, snapshot }: AssignedSenior,
  handlingsByAlertId: ReadonlyMap<string, StoredHandling>,
): CaseloadRow {
  const { displayName, birthYear, today, lastDataAt, dataState, pausedUntil, weekSteps, usualSteps } =
    snapshot;
  const badges = snapshot.alerts
    .filter((alert) => dataState !== 'paused' || !isSilencedByPause(alert))
    .map((alert) => buildBadge(alert, handlingsByAlertId.get(alert.id)))
    .sort((first, second) => compareTriage(getBadgeTriage(first, today), getBadgeTriage(second, today)));
  const triage = getSeniorTriage(badges, reportDueOn, today);
  return {
    id,
    displayName,
    birthYear,
    today,
    lastDataAt,
    dataState,
    pausedUntil,
    weekSteps,
    usualSteps,
    badges,
    reportDueOn,
    triage,
    version,
  };
}

function buildBadge(alert: Alert, storedHandling: StoredHandling | undefined): Badge {
  if (!storedHandling) return { ...alert, handled: false, handling: null };
  const { alertState, ...handling } = storedHandling;
  return { ...alert, handled: !hasAlertWorsened(alertState, alert), handling };
}
