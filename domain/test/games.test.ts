import { expect, test } from 'vitest';
import { createPairsRound, flipCard, scorePairs } from '../games/pairs';
import { createSequenceRound, scoreSequences } from '../games/sequence';
import { createWordRecallRound, GAME_WORDS, scoreWordRecall } from '../games/word-recall';
import { createSeededRandom } from '../random';
import { scoreFluency } from '../tests/fluency';
import { RECALL_WORDS } from '../tests/recall';

const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const createRounds = (createRound) => LEVELS.map((level) => createRound(level, createSeededRandom(level)));

test.each([createPairsRound, createSequenceRound, createWordRecallRound])(
  '%o gives the same rounds for the same seeds',
  (createRound) => {
    expect(createRounds(createRound)).toEqual(createRounds(createRound));
  },
);

test('the pair count rises with the level', () => {
  expect(createRounds(createPairsRound).map(({ cards }) => new Set(cards).size)).toEqual([
    2, 3, 4, 5, 6, 6, 8, 8, 10, 10,
  ]);
});

test('sequences get longer with the level, and some are backward', () => {
  expect(
    createRounds(createSequenceRound)
      .map(({ sequences, isBackward }) => `${sequences[0].length}${isBackward ? 'b' : ''}`)
      .join(' '),
  ).toBe('2 3 4 3b 5 4b 6 5b 7 6b');
});

test('a double tap on one card is not a turn', () => {
  expect([0, 0].reduce(flipCard, createRounds(createPairsRound)[0])).toMatchObject({
    turnCount: 0,
    openIndexes: [0],
  });
});

test.each([
  [4, 100],
  [7, 100],
  [14, 50],
])('4 pairs in %i turns score %i', (turnCount, expected) => {
  expect(scorePairs(4, turnCount)).toBe(expected);
});

test('a backward sequence scores only when it is reversed', () => {
  expect(scoreSequences({ sequences: ['123', '456'], isBackward: true }, ['321', '456'])).toBe(20);
});

test.each([
  [['a', 'b', 'c', 'd'], 100],
  [['a', 'b', 'c', 'x'], 50],
  [['x', 'y'], 0],
])('selecting %j after studying a, b, c and d scores %i', (selectedWords, expected) => {
  expect(scoreWordRecall(['a', 'b', 'c', 'd'], selectedWords)).toBe(expected);
});

test('no game word is a recall test word or an animal', () => {
  const testWords = Object.values(RECALL_WORDS).flat();
  expect(GAME_WORDS.filter((word) => testWords.includes(word) || scoreFluency([word])[0].points > 0)).toEqual(
    [],
  );
});
