import { expect, test } from 'vitest';
import { calculateAdherence } from '../goals/adherence';
import { calculateProgress } from '../goals/progress';
import { buildDay, buildDays, TODAY } from './support';

const GOAL = {
  id: 'goal',
  type: 'steps',
  target: 5000,
  period: 'daily',
  startedOn: '2027-02-22',
  stoppedOn: null,
  endDate: null,
  previousTargets: [],
};
const NO_RECORDS = { days: [], rounds: [], taps: [], pauses: [], today: TODAY };
const getAdherence = (goal, records) =>
  calculateAdherence({ ...GOAL, ...goal }, { ...NO_RECORDS, ...records }, { from: '2027-02-01', to: TODAY });

test.each([
  [0, 0],
  [4999, 99],
  [5000, 100],
  [9000, 100],
])('%i of 5,000 steps is %i%%', (steps, expected) => {
  expect(calculateProgress(GOAL, { ...NO_RECORDS, days: [buildDay(TODAY, { steps })] }, TODAY).progress).toBe(
    expected,
  );
});

test('a weekly goal sums the days since Monday', () => {
  expect(
    calculateProgress(
      { ...GOAL, period: 'weekly' },
      { ...NO_RECORDS, days: buildDays([9000, 1000, 1500]) },
      TODAY,
    ).amount,
  ).toBe(2500);
});

test('adherence skips days without a reading', () => {
  expect(getAdherence({}, { days: buildDays([6000, null, 100]) })).toEqual({ metCount: 1, periodCount: 2 });
});

test('adherence skips paused days', () => {
  expect(
    getAdherence(
      {},
      { days: buildDays([6000, 6000, 100]), pauses: [{ from: '2027-03-08', to: '2027-03-09' }] },
    ),
  ).toEqual({ metCount: 1, periodCount: 1 });
});

test.each([
  [100, { metCount: 0, periodCount: 0 }],
  [5000, { metCount: 1, periodCount: 1 }],
])('today at %i steps gives %j', (steps, expected) => {
  expect(getAdherence({}, { days: [buildDay(TODAY, { steps })] })).toEqual(expected);
});

test('a weekly custom goal counts finished weeks without taps as missed', () => {
  expect(
    getAdherence(
      { type: 'custom', target: 1, period: 'weekly' },
      { taps: [{ goalId: 'goal', date: '2027-02-24' }] },
    ),
  ).toEqual({ metCount: 1, periodCount: 2 });
});
