import type { AlertFigures, AlertType, CaseloadRow } from '@keenwell/domain/api/caseload';
import type { Instant } from '@keenwell/domain/calendar';
import type { DiagnosisStage } from '@keenwell/domain/enums';
import { calculateMean, formatInteger, roundSteps } from '@keenwell/domain/numbers';
import { t } from 'i18next';
import { formatShortDate, formatTimeAgo } from '../../i18n/dates';

const DAY_MS = 86_400_000;

export function formatSteps(steps: number): string {
  return formatInteger(roundSteps(steps));
}

export function getAlertName({ kind, severity }: AlertType): string {
  return kind === 'no_sync' || kind === 'no_steps'
    ? t(`alerts.names.${kind}`)
    : t(`alerts.names.${kind}_${severity}`);
}

/** Returns the reason for an alert as one sentence with its figures, as of the time `now`. */
export function describeAlert(
  { kind, severity, testType }: AlertType,
  figures: AlertFigures,
  now: Instant,
): string {
  const { weekMean = 0, usual = 0, lastStepsOn, noDataSince = now, score = 0, maxScore = 0 } = figures;
  switch (kind) {
    case 'low_steps':
      return t('alerts.reasons.low_steps', { mean: formatSteps(weekMean), usual: formatSteps(usual) });
    case 'no_sync':
      return t('alerts.reasons.no_sync', {
        count: Math.floor((Date.parse(now) - Date.parse(noDataSince)) / DAY_MS),
      });
    case 'no_steps':
      return lastStepsOn
        ? t('alerts.reasons.no_steps_since', { date: formatShortDate(lastStepsOn) })
        : t('alerts.reasons.no_steps');
    case 'test_concern':
      return t(`alerts.reasons.test_${severity}`, {
        test: t(`tests.names.${testType ?? 'recall'}`),
        score,
        maxScore,
      });
  }
}

export function describeDataState({ dataState, pausedUntil, weekSteps, usualSteps }: CaseloadRow): string {
  const recordedSteps = weekSteps.filter((steps) => steps !== null);
  switch (dataState) {
    case 'paused':
      return t('dataStates.reasons.paused', { date: formatShortDate(pausedUntil ?? '') });
    case 'too_little':
      return t('dataStates.reasons.too_little', { days: recordedSteps.length });
    case 'tracked':
      return t('alerts.reasons.low_steps', {
        mean: formatSteps(calculateMean(recordedSteps) ?? 0),
        usual: formatSteps(usualSteps ?? 0),
      });
    default:
      return t(`dataStates.reasons.${dataState}`);
  }
}

/** "81 · Data 2 hours ago". The age is the one that the senior reaches this year. */
export function describeSenior(
  { birthYear, today, lastDataAt }: CaseloadRow,
  now: Instant,
  stage?: DiagnosisStage | null,
): string {
  const parts = [
    birthYear && String(Number(today.slice(0, 4)) - birthYear),
    stage && t(`caseload.stages.${stage}`),
    lastDataAt ? t('caseload.lastData', { time: formatTimeAgo(lastDataAt, now) }) : t('caseload.noData'),
  ];
  return parts.filter(Boolean).join(' · ');
}
