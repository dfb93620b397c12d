import { calculateUsual, getLastWeek } from '../activity/baseline';
import { getDaysBefore, isDateInAnyRange, isDateInRange, listDates } from '../calendar';
import { calculateMean } from '../numbers';
import type { AlertCondition, TrackingInput } from './types';

export const MIN_WEEK_DAYS = 3;
const MIN_WEEK_DAYS_FOR_CONCERN = 5;
const RECOVERY_PERCENT = 70;
const NO_STEPS_DAYS = 3;

export function isLowStepCount(steps: number, usual: number): boolean {
  return steps < usual / 2;
}

/** Returns the step counts of the last 7 finished days, excluding paused days. */
export function listWeekSteps({ steps, today, pauses }: TrackingInput): number[] {
  const week = getLastWeek(today);
  return steps
    .filter(({ date }) => isDateInRange(date, week) && !isDateInAnyRange(date, pauses))
    .map(({ value }) => value);
}

/** An active `low_steps` alert keeps the usual that it started with, so that a lasting decline cannot resolve it. */
export function getUsualSteps({
  steps,
  today,
  pauses,
  acceptedLevel,
  activeAlerts,
}: TrackingInput): number | null {
  const frozenUsual = activeAlerts.find(({ kind }) => kind === 'low_steps')?.figures.usual;
  if (frozenUsual !== undefined) return frozenUsual;
  if (!acceptedLevel) return calculateUsual(steps, today, pauses);
  const stepsAtNewLevel = steps.filter(({ date }) => date >= acceptedLevel.from);
  return calculateUsual(stepsAtNewLevel, today, pauses) ?? acceptedLevel.steps;
}

export function evaluateLowSteps(input: TrackingInput, usual: number | null): AlertCondition | undefined {
  const activeAlert = input.activeAlerts.find(({ kind }) => kind === 'low_steps');
  const weekSteps = listWeekSteps(input);
  const weekMean = calculateMean(weekSteps);
  // Missing data neither raises nor resolves the alert.
  if (usual === null || weekMean === null || weekSteps.length < MIN_WEEK_DAYS) return activeAlert;

  const isLow = activeAlert ? 100 * weekMean < RECOVERY_PERCENT * usual : isLowStepCount(weekMean, usual);
  if (!isLow) return undefined;

  const isEveryDayLow = weekSteps.every((steps) => isLowStepCount(steps, usual));
  const hasEnoughDays = weekSteps.length >= MIN_WEEK_DAYS_FOR_CONCERN || activeAlert?.severity === 'concern';
  return {
    kind: 'low_steps',
    severity: isEveryDayLow && hasEnoughDays ? 'concern' : 'watch',
    testType: null,
    figures: { weekMean: Math.round(weekMean), daysRecorded: weekSteps.length, usual },
  };
}

/** Call this only while `no_sync` does not hold. */
export function evaluateNoSteps(input: TrackingInput, usual: number | null): AlertCondition | undefined {
  const range = getDaysBefore(input.today, NO_STEPS_DAYS);
  if (!input.usesWearable || input.steps.some(({ date }) => isDateInRange(date, range))) return undefined;

  const activeAlert = input.activeAlerts.find(({ kind }) => kind === 'no_steps');
  if (activeAlert) return activeAlert;
  if (usual === null || listDates(range).some((date) => isDateInAnyRange(date, input.pauses)))
    return undefined;

  const lastStepsOn = input.steps.findLast(({ date }) => date < range.from)?.date;
  return {
    kind: 'no_steps',
    severity: 'watch',
    testType: null,
    figures: lastStepsOn ? { usual, lastStepsOn } : { usual },
  };
}
