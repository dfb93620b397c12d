import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar';
import { evaluateStatus } from '../tracking/status';
import { evaluateTestConcerns } from '../tracking/test-alerts';
import { hasAlertWorsened } from '../tracking/triage';
import { buildDays, repeatValue, TODAY } from './support';

const USUAL_MONTH = repeatValue(6000, 30);

function evaluateSteps(stepCounts, { today = TODAY, ...overrides } = {}) {
  const steps = buildDays(stepCounts, {}, today)
    .filter((day) => day.steps !== null)
    .map((day) => ({ date: day.date, value: day.steps }));
  const input = {
    now: `${today}T12:00:00.000Z`,
    today,
    signedUpAt: '2026-01-01T00:00:00.000Z',
    lastDataAt: `${today}T08:00:00.000Z`,
    usesWearable: true,
    steps,
    pauses: [],
    acceptedLevel: null,
    sessions: [],
    activeAlerts: [],
  };
  return evaluateStatus({ ...input, ...overrides }, randomUUID);
}
const listNames = ({ alerts }) => alerts.map(({ kind, severity }) => `${kind}:${severity}`);

describe('after a usual of 6,000 steps', () => {
  test.each([
    ['seven low days', repeatValue(2999, 7), 'low_steps:concern'],
    ['five low days and two absent', [2000, null, 2000, 2000, null, 2000, 2000], 'low_steps:concern'],
    ['a week of real zeros', repeatValue(0, 7), 'low_steps:concern'],
    ['four low days and three absent', [2000, null, 2000, null, 2000, null, 2000], 'low_steps:watch'],
    ['six low days and one usual day', [2000, 2000, 6000, 2000, 2000, 2000, 2000], 'low_steps:watch'],
    [
      'three days without steps while other data syncs',
      [6000, 6000, 6000, 6000, null, null, null],
      'no_steps:watch',
    ],
  ])('must not miss %s', (_name, week, expected) => {
    expect(listNames(evaluateSteps([...USUAL_MONTH, ...week]))).toEqual([expected]);
  });

  test.each([
    ['exactly half', repeatValue(3000, 7)],
    ['two sick days', [6000, 6000, 6000, 6000, 6000, 200, 300]],
    ['an unworn device on four days', [null, null, 6000, null, 6000, null, 6000]],
    ['only two recorded days, both low', [null, null, null, null, null, 500, 500]],
  ])('must not raise a false alarm for %s', (_name, week) => {
    expect(listNames(evaluateSteps([...USUAL_MONTH, ...week]))).toEqual([]);
  });

  test('a week without any data raises "No sync" alone', () => {
    expect(
      listNames(
        evaluateSteps([...USUAL_MONTH, ...repeatValue(null, 7)], { lastDataAt: '2027-03-03T00:00:00.000Z' }),
      ),
    ).toEqual(['no_sync:watch']);
  });

  test('low days inside a finished pause raise nothing', () => {
    expect(
      listNames(
        evaluateSteps([...USUAL_MONTH, ...repeatValue(300, 7)], {
          pauses: [{ from: '2027-03-03', to: '2027-03-09' }],
        }),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['learning', repeatValue(6000, 20), {}],
  ['tracked', repeatValue(6000, 21), {}],
  ['learning', [...USUAL_MONTH, ...repeatValue(null, 180), ...repeatValue(6000, 7)], {}],
  ['too_little', [...USUAL_MONTH, ...repeatValue(null, 5), 6000, 6000], {}],
  ['no_wearable', [], { lastDataAt: null }],
  ['paused', USUAL_MONTH, { pauses: [{ from: TODAY, to: TODAY }] }],
])('the data state is %s (%#)', (expected, stepCounts, overrides) => {
  expect(evaluateSteps(stepCounts, overrides).dataState).toBe(expected);
});

describe('an active low_steps alert', () => {
  const activeAlerts = evaluateSteps([...USUAL_MONTH, ...repeatValue(2000, 7)]).alerts;

  test.each([
    [4199, ['low_steps:watch']],
    [4200, []],
  ])('at a mean of %i becomes %j', (steps, expected) => {
    expect(listNames(evaluateSteps(repeatValue(steps, 37), { activeAlerts }))).toEqual(expected);
  });

  test('is not resolved by missing data', () => {
    expect(listNames(evaluateSteps([], { activeAlerts }))).toContain('low_steps:concern');
  });

  test('is still active on day 60 of a lasting decline', () => {
    let status = { alerts: [] };
    for (let dayCount = 1; dayCount <= 60; dayCount++) {
      status = evaluateSteps([...repeatValue(6000, 40), ...repeatValue(2000, dayCount)], {
        today: addDays(TODAY, dayCount),
        activeAlerts: status.alerts,
      });
    }
    expect(status.alerts).toMatchObject([
      { severity: 'concern', startedOn: addDays(TODAY, 6), figures: { usual: 6000 } },
    ]);
  });
});

test.each([
  [['recall concern'], ['recall watch']],
  [['recall concern', 'recall concern'], ['recall concern']],
  [['recall concern', 'fluency normal', 'recall concern'], ['recall concern']],
  [
    ['fluency concern', 'recall concern'],
    ['recall watch', 'fluency concern'],
  ],
  [['recall concern', 'recall borderline', 'recall concern'], ['recall watch']],
  [['recall borderline', 'recall concern'], []],
])('the sessions %j, newest first, raise %j', (descriptions, expected) => {
  const sessions = descriptions.map((text) => ({ testType: text.split(' ')[0], band: text.split(' ')[1] }));
  expect(evaluateTestConcerns(sessions).map(({ testType, severity }) => `${testType} ${severity}`)).toEqual(
    expected,
  );
});

test.each([
  [{ weekMean: 2000 }, { weekMean: 1501 }, false],
  [{ weekMean: 2000 }, { weekMean: 1500 }, true],
  [{ weekMean: 0 }, { weekMean: 0 }, false],
  [{ finishedAt: '2027-03-01' }, { finishedAt: '2027-03-08' }, true],
  [{ finishedAt: '2027-03-08' }, { finishedAt: '2027-03-01' }, false],
])('from the figures %j to %j, hasAlertWorsened is %s', (previous, current, expected) => {
  expect(
    hasAlertWorsened({ severity: 'concern', figures: previous }, { severity: 'concern', figures: current }),
  ).toBe(expected);
});

test('the evaluation that resolves a steps alert already reports the current usual', () => {
  const { alerts } = evaluateSteps([...USUAL_MONTH, ...repeatValue(2000, 7)]);
  const status = evaluateSteps(repeatValue(5000, 37), { activeAlerts: alerts });
  expect(status).toMatchObject({ alerts: [], usualSteps: 5000 });
});
