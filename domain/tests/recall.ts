import type { ScoredItem } from '../api/tests';
import { getFormIndex } from './forms';
import { matchesWord } from './matching';

/** Each cue has one word for each of the forms A to F. */
export const RECALL_WORDS: Record<string, readonly string[]> = {
  'a fruit': ['mango', 'cherry', 'apricot', 'peach', 'grape', 'lemon'],
  'a vegetable': ['onion', 'radish', 'turnip', 'celery', 'spinach', 'potato'],
  'a tool': ['shovel', 'chisel', 'crowbar', 'pliers', 'drill', 'wrench'],
  'something to wear': ['jacket', 'apron', 'glove', 'skirt', 'scarf', 'sandal'],
  'a musical instrument': ['trumpet', 'trombone', 'cello', 'harp', 'flute', 'banjo'],
  'a piece of furniture': ['bench', 'stool', 'dresser', 'cabinet', 'wardrobe', 'sofa'],
  'a vehicle': ['scooter', 'canoe', 'taxi', 'wagon', 'ferry', 'tractor'],
  'a flower': ['lilac', 'orchid', 'poppy', 'daffodil', 'tulip', 'carnation'],
  'a job': ['barber', 'lawyer', 'dentist', 'butcher', 'plumber', 'pilot'],
  'a part of the landscape': ['meadow', 'island', 'forest', 'valley', 'canyon', 'cliff'],
};

export interface RecallItem {
  cue: string;
  word: string;
}

export function listRecallItems(form: string): RecallItem[] {
  return Object.entries(RECALL_WORDS).map(([cue, words]) => ({ cue, word: words[getFormIndex(form)] ?? '' }));
}

/** `answers` is in cue order. An answer with several guesses does not match, and scores 0. */
export function scoreRecall(form: string, answers: readonly string[]): ScoredItem[] {
  return listRecallItems(form).map(({ cue, word }, index) => {
    const answer = answers[index] ?? '';
    return { prompt: cue, answer, expected: word, points: matchesWord(answer, word) ? 1 : 0 };
  });
}
