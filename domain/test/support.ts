import { addDays } from '../calendar';

/** A Wednesday. */
export const TODAY = '2027-03-10';

export function repeatValue(value, count) {
  return Array.from({ length: count }, () => value);
}

export function buildDay(date, readings) {
  return { date, steps: null, activeMinutes: null, sleepMinutes: null, restingHr: null, ...readings };
}

/** Returns one day per entry of `stepCounts`, ending the day before `today`. */
export function buildDays(stepCounts, otherMetrics = {}, today = TODAY) {
  return stepCounts.map((steps, index) =>
    buildDay(addDays(today, index - stepCounts.length), { steps, ...otherMetrics }),
  );
}
