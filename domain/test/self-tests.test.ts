import { describe, expect, test } from 'vitest';
import { getBand } from '../tests/bands';
import { matchesWord } from '../tests/matching';
import { listOrientationOptions } from '../tests/orientation';
import { buildTestSchedule } from '../tests/schedule';
import { scoreItems, scoreSession } from '../tests/scoring';
import { advanceFluencyTimer, holdFluencyTimer, INITIAL_FLUENCY_TIMER } from '../tests/timing';
import { TODAY } from './support';

test.each([
  [8, 10, 'normal'],
  [7, 10, 'borderline'],
  [6, 10, 'borderline'],
  [5, 10, 'concern'],
  [10, 12, 'normal'],
  [9, 12, 'borderline'],
  [7, 12, 'concern'],
])('%i of %i is in the band %s', (score, maxScore, expected) => {
  expect(getBand(score, maxScore)).toBe(expected);
});

test.each([
  [' A Mango! ', 'mango', true],
  ['mangoes', 'mango', true],
  ['magno', 'mango', true],
  ['scarves', 'scarf', true],
  ['crow bar', 'crowbar', true],
  ['plier', 'pliers', true],
  ['canoes', 'canoe', true],
  ['apple, mango', 'mango', false],
  ['melon', 'lemon', false],
  ['', 'mango', false],
])('the recall answer %j for %j matches: %s', (answer, word, expected) => {
  expect(matchesWord(answer, word)).toBe(expected);
});

describe('fluency', () => {
  const countAnimals = (...answers) => scoreSession({ testType: 'fluency', answers }).uncappedScore;

  test.each([
    ['dog cat horse', 3],
    ['Dogs, a dog, DOG', 1],
    ['guinea pig', 1],
    ['guinea pig, pig', 2],
    ['cat fish', 2],
    ['mice geese wolves sheep', 4],
    ['elefant', 0],
    ['elephnat girafe', 2],
    ['house table young pen', 0],
    ['hippo rhino octopus walrus', 4],
  ])('%j counts as %i', (answer, expected) => {
    expect(countAnimals(answer)).toBe(expected);
  });

  test('a keystroke holds the timer for five seconds', () => {
    expect(advanceFluencyTimer(holdFluencyTimer(INITIAL_FLUENCY_TIMER), 6000).remainingMs).toBe(59_000);
  });

  test('the timer ends after seven minutes of continuous typing', () => {
    let timer = INITIAL_FLUENCY_TIMER;
    while (timer.remainingMs > 0) timer = advanceFluencyTimer(holdFluencyTimer(timer), 1000);
    expect(timer.totalMs).toBe(420_000);
  });

  test('the score is capped at 12 and the full count is kept', () => {
    const answers = 'dog cat cow pig hen duck goat lion tiger bear fox deer frog owl'.split(' ');
    expect(scoreSession({ testType: 'fluency', answers })).toEqual({
      score: 12,
      maxScore: 12,
      uncappedScore: 14,
      band: 'normal',
    });
  });
});

describe('orientation', () => {
  function getPoints(index, answer, startedAt, finishedAt = startedAt) {
    const answers = Object.assign([], { [index]: answer });
    return scoreItems({
      testType: 'orientation',
      form: 'A',
      answers,
      startedAt,
      finishedAt,
      utcOffsetMinutes: 0,
    })[index].points;
  }

  test.each(['wednesday', 'thursday'])('%s counts for a session that crosses midnight', (weekday) => {
    expect(getPoints(0, weekday, '2027-03-10T23:58:00Z', '2027-03-11T00:02:00Z')).toBe(2);
  });

  test.each([
    ['2027-03-12', 1],
    ['2027-03-13', 0],
  ])('"start of the month" on %s scores %i', (date, expected) => {
    expect(getPoints(3, 'start', `${date}T12:00:00Z`)).toBe(expected);
  });

  test.each([
    ['12:59', 1],
    ['13:00', 0],
  ])('"morning" at %s scores %i', (time, expected) => {
    expect(getPoints(4, 'morning', `2027-03-10T${time}:00Z`)).toBe(expected);
  });

  test('the current year has a different index in each form', () => {
    expect([...'ABCDEF'].map((form) => listOrientationOptions('year', form, 2027).indexOf('2027'))).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  });
});

describe('due dates', () => {
  const SESSION = {
    testType: 'orientation',
    status: 'completed',
    band: 'normal',
    date: '2027-03-01',
    finishedAt: '2027-03-01T10:00:00.000Z',
    setAside: false,
  };

  test.each([
    [{}, '2027-03-29'],
    [{ band: 'concern' }, '2027-03-08'],
    [{ status: 'abandoned' }, TODAY],
    [{ setAside: true }, TODAY],
  ])('after a session with %j the test is due on %s', (overrides, expected) => {
    expect(buildTestSchedule([{ ...SESSION, ...overrides }], [], TODAY)[0].dueOn).toBe(expected);
  });

  test.each([
    ['2027-03-02T00:00:00.000Z', true],
    ['2027-02-28T00:00:00.000Z', false],
  ])('with a request at %s, isDue is %s', (requestedAt, expected) => {
    expect(buildTestSchedule([SESSION], [{ testType: 'orientation', requestedAt }], TODAY)[0].isDue).toBe(
      expected,
    );
  });
});
