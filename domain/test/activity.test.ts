import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeDays } from '../activity/merge';
import { buildMetricSeries, fillRestDays, summarizeMetric } from '../activity/summary';
import { getDaysBefore } from '../calendar';
import { buildDay, buildDays, repeatValue, TODAY } from './support';

test('absent days do not count as zero', () => {
  const days = buildDays([...repeatValue(6000, 20), ...repeatValue(null, 10)]);
  expect(summarizeMetric(days, 'steps', getDaysBefore(TODAY, 30))).toEqual({
    mean: 6000,
    daysCovered: 20,
    daysInRange: 30,
  });
});

test('an uploaded zero counts in the mean', () => {
  expect(summarizeMetric(buildDays([0, 4000]), 'steps', getDaysBefore(TODAY, 2)).mean).toBe(2000);
});

test('a series has null for each date without a reading', () => {
  expect(
    buildMetricSeries(buildDays([0, null, 4000]), 'steps', getDaysBefore(TODAY, 4)).map(({ value }) => value),
  ).toEqual([null, 0, null, 4000]);
});

test.each([
  [true, [0, null]],
  [false, [null, null]],
])('with hasActiveMinutes %s, days without active minutes become %j', (hasActiveMinutes, expected) => {
  const days = [buildDay('2026-04-01', { steps: 900 }), buildDay('2026-04-02', { sleepMinutes: 400 })];
  expect(fillRestDays(days, hasActiveMinutes).map(({ activeMinutes }) => activeMinutes)).toEqual(expected);
});

test('the order and repetition of uploads do not change the stored days', () => {
  const value = fc.option(fc.integer({ min: 0, max: 3 }));
  const upload = fc.record({
    date: fc.constantFrom('2027-03-08', '2027-03-09'),
    steps: value,
    sleepMinutes: value,
    source: fc.constantFrom('phone', 'watch'),
    readAt: fc.constantFrom(
      '2027-03-09T08:00:00.000Z',
      '2027-03-09T12:00:00.000Z',
      '2027-03-09T21:00:00.000Z',
    ),
  });
  function storeUploads(uploads) {
    const daysByDate = {};
    for (const day of uploads) {
      for (const modified of mergeDays(Object.values(daysByDate), [day], `${TODAY}T00:00:00.000Z`)
        .modifiedDays)
        daysByDate[modified.date] = modified;
    }
    return daysByDate;
  }
  const uploadsAndReplay = fc
    .array(upload)
    .chain((uploads) =>
      fc.tuple(
        fc.constant(uploads),
        fc.shuffledSubarray([...uploads, ...uploads], { minLength: 2 * uploads.length }),
      ),
    );
  fc.assert(
    fc.property(uploadsAndReplay, ([uploads, replay]) => {
      expect(storeUploads(replay)).toEqual(storeUploads(uploads));
    }),
    { seed: 3, numRuns: 500 },
  );
});
