import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ReportInput } from '../api/reports';
import { addDays } from '../calendar';
import { prepareDraft } from '../reports/draft';
import { getDefaultPeriod, trimPeriodToHistory } from '../reports/period';
import { getActivityGoal } from '../reports/targets';
import { buildDays, repeatValue, TODAY } from './support';

function buildDraft(historyOverrides, displayName = 'Edith Clarke') {
  const history = {
    today: TODAY,
    signedUpOn: TODAY,
    days: [],
    rounds: [],
    taps: [],
    pauses: [],
    sessions: [],
    goals: [],
    alerts: [],
    ...historyOverrides,
  };
  return prepareDraft(
    {
      senior: { id: randomUUID(), displayName },
      period: getDefaultPeriod(undefined, TODAY),
      history,
      outcomes: { report: null, items: [] },
    },
    randomUUID,
  );
}

test.each([
  [{ days: buildDays(repeatValue(3799, 14)) }, ['low_activity']],
  [{ days: buildDays(repeatValue(3799, 13)) }, []],
  [{ days: buildDays(repeatValue(3800, 14)) }, []],
  [{ days: buildDays(repeatValue(2000, 14), { activeMinutes: 22 }) }, []],
  [{ days: buildDays(repeatValue(6000, 14), { sleepMinutes: 360 }) }, ['short_sleep']],
  [{ days: buildDays(repeatValue(6000, 14), { sleepMinutes: 600 }) }, ['long_sleep']],
  [
    { alerts: [{ kind: 'test_concern', severity: 'concern', startedOn: TODAY, resolvedOn: null }] },
    ['cognitive_change'],
  ],
  [{ alerts: [{ kind: 'test_concern', severity: 'watch', startedOn: TODAY, resolvedOn: null }] }, []],
  [{ signedUpOn: '2027-02-24' }, ['low_mental_activity']],
  [{ signedUpOn: '2027-02-25' }, []],
])('flags are suggested at their thresholds (%#)', (history, expected) => {
  expect(buildDraft(history).riskFlags).toEqual(expected);
});

test.each([
  ['daily_walk', { steps: 3240 }, 3700],
  ['daily_walk', { steps: 6800 }, 7000],
  ['daily_walk', { steps: 9040 }, 9000],
  ['back_on_your_feet', { lastWeekSteps: 2000 }, 2200],
  ['back_on_your_feet', { lastWeekSteps: 0 }, 100],
  ['brisk_movement', { activeMinutes: 10 }, 90],
  ['brisk_movement', { activeMinutes: 20 }, 150],
])('the target of %s for %j is %i', (key, means, expected) => {
  expect(getActivityGoal(key, means).target).toBe(expected);
});

test('a summary of three days of data says so and quotes no mean', () => {
  const { summary } = buildDraft({ days: buildDays([9000, 9000, 9000]) });
  expect(summary).toContain('only 3 of 30 days');
  expect(summary).not.toContain('9,000');
});

test.each([
  [repeatValue(6500, 7), true],
  [repeatValue(5000, 6), false],
  [repeatValue(6501, 7), false],
])(
  'a daily walk is suggested only from a week of data of at most 6,500 steps a day (%#)',
  (steps, expected) => {
    const { recommendations } = buildDraft({ days: buildDays(steps) });
    expect(recommendations.some(({ activityKey }) => activityKey === 'daily_walk')).toBe(expected);
  },
);

test.each([
  [null, true],
  [TODAY, false],
])('the summary mentions a stopped watch only while its alert is active (%#)', (resolvedOn, expected) => {
  const { summary } = buildDraft({
    alerts: [{ kind: 'no_sync', severity: 'watch', startedOn: TODAY, resolvedOn }],
  });
  expect(summary.includes('Your watch has sent no steps lately')).toBe(expected);
});

test.each([
  ['sign-up', { signedUpOn: addDays(TODAY, -3), days: [] }, -3],
  ['the first reading', { signedUpOn: TODAY, days: buildDays(repeatValue(5000, 10)) }, -10],
  ['30 days ago', { signedUpOn: addDays(TODAY, -90), days: buildDays([5000]) }, -30],
])('the period of a first report starts at %s', (_name, history, expectedOffset) => {
  expect(trimPeriodToHistory(getDefaultPeriod(undefined, TODAY), history).from).toBe(
    addDays(TODAY, expectedOffset),
  );
});

test('markup in a name is escaped in the summary', () => {
  expect(buildDraft({}, '<b>Ann</b>').summary).toContain('Dear &lt;b&gt;Ann&lt;/b&gt;,');
});

test('every draft is a valid report with two or three activities', () => {
  const stepCounts = fc.array(fc.option(fc.integer({ min: 0, max: 200_000 })), {
    maxLength: 60,
    size: 'max',
  });
  const minutes = fc.option(fc.integer({ min: 0, max: 1440 }));
  fc.assert(
    fc.property(stepCounts, minutes, minutes, (steps, sleepMinutes, activeMinutes) => {
      const report = ReportInput.parse(
        buildDraft({ days: buildDays(steps, { sleepMinutes, activeMinutes }), signedUpOn: '2026-01-01' }),
      );
      expect(report.recommendations.length).toBeOneOf([2, 3]);
      expect(report.summary).not.toMatch(/NaN|undefined|null/);
    }),
    { seed: 5 },
  );
});
