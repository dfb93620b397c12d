import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDaysBetween, getPreviousRange, getWeekRange } from '../calendar';

test.each([
  ['2026-03-09', '2026-03-09', '2026-03-15'],
  ['2026-03-15', '2026-03-09', '2026-03-15'],
  ['2027-01-01', '2026-12-28', '2027-01-03'],
])('the week of %s is %s to %s', (date, from, to) => {
  expect(getWeekRange(date)).toEqual({ from, to });
});

test('the previous range has the same length across a leap day', () => {
  expect(getPreviousRange({ from: '2028-03-02', to: '2028-03-04' })).toEqual({
    from: '2028-02-28',
    to: '2028-03-01',
  });
});

test('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2026-03-29', addDays('2026-03-29', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
