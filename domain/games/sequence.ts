import { type Random, shuffleItems } from '../random';

const DIGIT_COUNTS = [2, 3, 4, 3, 5, 4, 6, 5, 7, 6];
const BACKWARD_LEVELS = [4, 6, 8, 10];
const SEQUENCES_PER_ROUND = 5;
export const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

export interface SequenceRound {
  sequences: readonly string[];
  isBackward: boolean;
  displayMs: number;
}

export function createSequenceRound(level: number, random: Random): SequenceRound {
  const digitCount = DIGIT_COUNTS[level - 1] ?? 0;
  return {
    sequences: Array.from({ length: SEQUENCES_PER_ROUND }, () =>
      shuffleItems(DIGITS, random).slice(0, digitCount).join(''),
    ),
    isBackward: BACKWARD_LEVELS.includes(level),
    displayMs: digitCount * (1750 - 75 * level),
  };
}

export function getExpectedAnswer({ sequences, isBackward }: SequenceRound, index: number): string {
  const digits = [...(sequences[index] ?? '')];
  return (isBackward ? digits.reverse() : digits).join('');
}

export function scoreSequences(round: SequenceRound, answers: readonly string[]): number {
  return (
    (100 / SEQUENCES_PER_ROUND) *
    answers.filter((answer, index) => answer === getExpectedAnswer(round, index)).length
  );
}
