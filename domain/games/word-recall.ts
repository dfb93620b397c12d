import { type Random, shuffleItems } from '../random';

const WORD_COUNTS = [3, 4, 5, 5, 6, 6, 7, 8, 9, 10];

/** Contains no word of the recall test and no animal, so that playing does not practise the tests. */
export const GAME_WORDS = `
  anchor balloon basket blanket bottle bread bridge broom bucket button candle carpet castle cheese chimney circus
  cloud coffee coin cotton curtain diamond engine envelope fence flag fountain garden gate honey kettle kitchen
  ladder lamp letter library magnet market medal mirror moon napkin needle ocean paper pencil pillow plate
  pocket postcard rainbow ribbon rope saucer school soap spoon stamp sugar ticket towel village wallet window
`
  .trim()
  .split(/\s+/);

export interface WordRecallRound {
  studiedWords: readonly string[];
  /** The studied words among as many others. */
  options: readonly string[];
  displayMs: number;
}

export function createWordRecallRound(level: number, random: Random): WordRecallRound {
  const wordCount = WORD_COUNTS[level - 1] ?? 0;
  const words = shuffleItems(GAME_WORDS, random).slice(0, 2 * wordCount);
  return {
    studiedWords: words.slice(0, wordCount),
    options: shuffleItems(words, random),
    displayMs: wordCount * (4200 - 200 * level),
  };
}

export function scoreWordRecall(studiedWords: readonly string[], selectedWords: readonly string[]): number {
  const hitCount = selectedWords.filter((word) => studiedWords.includes(word)).length;
  const wrongCount = selectedWords.length - hitCount;
  return Math.max(0, Math.floor((100 * (hitCount - wrongCount)) / studiedWords.length));
}
