import { expect, test } from 'vitest';
import { advanceLevels } from '../games/levels';

test.each([
  [1, [80, 80, 80], { level: 2, streak: 0 }],
  [1, [80, 79, 80, 80], { level: 1, streak: 2 }],
  [1, [100, 100, 100, 100, 100, 100], { level: 2, streak: 0 }],
  [10, [100, 100, 100], { level: 10, streak: 0 }],
])('rounds at level %i with the scores %j give %j', (level, scores, expected) => {
  const rounds = scores.map((score) => ({ game: 'pairs', level, score }));
  expect(advanceLevels([{ game: 'pairs', level, streak: 0 }], rounds)).toMatchObject([expected]);
});
