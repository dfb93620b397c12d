import { getLastWeek } from '../activity/baseline';
import type { Alert, CaseloadRow } from '../api/caseload';
import { isDateInRange, listDates } from '../calendar';
import type { DataState } from '../enums';
import {
  evaluateLowSteps,
  evaluateNoSteps,
  getUsualSteps,
  listWeekSteps,
  MIN_WEEK_DAYS,
} from './step-alerts';
import { evaluateNoSync } from './sync-alert';
import { evaluateTestConcerns } from './test-alerts';
import type { TrackingInput } from './types';

export interface TrackingStatus extends Pick<
  CaseloadRow,
  'today' | 'lastDataAt' | 'dataState' | 'pausedUntil' | 'weekSteps' | 'usualSteps'
> {
  /** All active alerts, including those that a pause currently hides. */
  alerts: Alert[];
}

/** Runs every alert rule. An alert that was already active keeps its id and start date; `createId` names new ones. */
export function evaluateStatus(input: TrackingInput, createId: () => string): TrackingStatus {
  const { today, lastDataAt } = input;
  const currentPause = input.pauses.find((pause) => isDateInRange(today, pause));
  const usual = getUsualSteps(input);
  const lowSteps = evaluateLowSteps(input, usual);
  const otherActiveAlerts = input.activeAlerts.filter(({ kind }) => kind !== 'low_steps');
  // When a `low_steps` alert resolves, the usual that it started with no longer applies.
  if (!lowSteps && otherActiveAlerts.length < input.activeAlerts.length)
    return evaluateStatus({ ...input, activeAlerts: otherActiveAlerts }, createId);

  const conditions = [
    lowSteps,
    ...evaluateTestConcerns(input.sessions),
    evaluateNoSync(input) ?? evaluateNoSteps(input, usual),
  ];

  const alerts: Alert[] = [];
  for (const condition of conditions) {
    if (!condition) continue;
    const existing = input.activeAlerts.find(
      ({ kind, testType }) => kind === condition.kind && testType === condition.testType,
    );
    if (existing) alerts.push({ ...existing, ...condition });
    else if (!currentPause || !isSilencedByPause(condition))
      alerts.push({ id: createId(), startedOn: today, ...condition });
  }

  return {
    today,
    lastDataAt,
    dataState: currentPause ? 'paused' : getDataState(input, usual),
    pausedUntil: currentPause?.to ?? null,
    weekSteps: listDates(getLastWeek(today)).map(
      (date) => input.steps.findLast((day) => day.date === date)?.value ?? null,
    ),
    usualSteps: usual === null ? null : Math.round(usual),
    alerts,
  };
}

export function isSilencedByPause({ kind }: Pick<Alert, 'kind'>): boolean {
  return kind !== 'test_concern';
}

function getDataState(input: TrackingInput, usual: number | null): DataState {
  if (!input.usesWearable) return 'uses_none';
  if (input.lastDataAt === null) return 'no_wearable';
  if (usual === null) return 'learning';
  return listWeekSteps(input).length < MIN_WEEK_DAYS ? 'too_little' : 'tracked';
}
