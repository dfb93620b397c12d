import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesIn, daysBetween, isWithin, rangeBefore, weekOf } from '../calendar';

test.each([
  ['2026-03-09', '2026-03-09', '2026-03-15'],
  ['2026-03-15', '2026-03-09', '2026-03-15'],
  ['2027-01-01', '2026-12-28', '2027-01-03'],
])('the week of %s runs from %s to %s', (date, from, to) => {
  expect(weekOf(date)).toEqual({ from, to });
});

test('the range before has the same length, over a leap day too', () => {
  expect(rangeBefore({ from: '2028-03-02', to: '2028-03-04' })).toEqual({
    from: '2028-02-28',
    to: '2028-03-01',
  });
});

test('adding days and counting them agree, and every date lies in its own week', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
      const date = addDays('2026-03-29', days);
      expect(daysBetween('2026-03-29', date)).toBe(days);
      expect(isWithin(date, weekOf(date))).toBe(true);
      expect(datesIn(weekOf(date))).toHaveLength(7);
    }),
    { seed: 1 },
  );
});
