import { expect, test } from 'vitest';
import { seriesOf, summarise, withRestDays } from '../activity/summary';
import { datesIn } from '../calendar';

const day = (date, readings) => ({
  date,
  steps: null,
  activeMinutes: null,
  sleepMinutes: null,
  restingHr: null,
  ...readings,
});
const april = { from: '2026-04-01', to: '2026-04-30' };

test('unworn days do not count as zero', () => {
  const days = datesIn(april)
    .slice(0, 20)
    .map((date) => day(date, { steps: 6000 }));
  expect(summarise(days, 'steps', april)).toEqual({ mean: 6000, daysCovered: 20, daysInRange: 30 });
});

test('a zero that was sent is a real zero, and an absent day is a gap', () => {
  const range = { from: '2026-04-01', to: '2026-04-03' };
  const days = [day('2026-04-01', { steps: 0 }), day('2026-04-03', { steps: 4000 })];
  expect(summarise(days, 'steps', range).mean).toBe(2000);
  expect(seriesOf(days, 'steps', range).map(({ value }) => value)).toEqual([0, null, 4000]);
});

test.each([
  [true, [0, null]],
  [false, [null, null]],
])('with active minutes at all being %s, days without them read %j', (hasActiveMinutes, expected) => {
  const days = [day('2026-04-01', { steps: 900 }), day('2026-04-02', { sleepMinutes: 400 })];
  expect(withRestDays(days, hasActiveMinutes).map(({ activeMinutes }) => activeMinutes)).toEqual(expected);
});
