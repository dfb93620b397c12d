import type { ScoredItem } from '../api/tests';
import animals from './animals.json' with { type: 'json' };
import { getMatchKey, isTypoOf, splitWords } from './matching';

const MAX_WORDS_PER_NAME = 3;
/** Bounds the scoring cost of one session. Far more than anyone types in the time limit. */
const MAX_SCORED_ITEMS = 200;

interface Vocabulary {
  namesByKey: Map<string, string>;
  ordinaryWords: Set<string>;
}

let cachedVocabulary: Vocabulary | undefined;

function getVocabulary(): Vocabulary {
  cachedVocabulary ??= {
    namesByKey: new Map(animals.names.split(',').map((name) => [getMatchKey(name.split(' ')), name])),
    ordinaryWords: new Set(animals.ordinaryWords.split(',')),
  };
  return cachedVocabulary;
}

/** Each answer may hold one animal or a list of them. An animal scores once; repeats score 0. */
export function scoreFluency(answers: readonly string[]): ScoredItem[] {
  const items: ScoredItem[] = [];
  for (const phrase of answers.flatMap((answer) => answer.split(/[,;.\n]/))) {
    const words = splitWords(phrase);
    while (words.length > 0 && items.length < MAX_SCORED_ITEMS) {
      const { animal, wordCount } = matchLeadingAnimal(words);
      const isNew = animal !== null && !items.some(({ expected }) => expected === animal);
      items.push({
        prompt: '',
        answer: words.splice(0, wordCount).join(' '),
        expected: animal,
        points: isNew ? 1 : 0,
      });
    }
  }
  return items;
}

/** Matches the longest animal name at the start of `words`. Exact matches take priority over corrected ones. */
function matchLeadingAnimal(words: readonly string[]): { animal: string | null; wordCount: number } {
  for (const findAnimal of [findExactAnimal, findMistypedAnimal]) {
    for (let wordCount = Math.min(MAX_WORDS_PER_NAME, words.length); wordCount > 0; wordCount--) {
      const animal = findAnimal(words.slice(0, wordCount));
      if (animal) return { animal, wordCount };
    }
  }
  return { animal: null, wordCount: 1 };
}

function findExactAnimal(words: readonly string[]): string | undefined {
  const { namesByKey } = getVocabulary();
  const name = namesByKey.get(getMatchKey(words));
  // "cat fish" is two animals, although "catfish" is one.
  const isListOfAnimals =
    words.length > 1 && !name?.includes(' ') && words.every((word) => namesByKey.has(getMatchKey([word])));
  return isListOfAnimals ? undefined : name;
}

function findMistypedAnimal(words: readonly string[]): string | undefined {
  const { namesByKey, ordinaryWords } = getVocabulary();
  const typedKey = getMatchKey(words);
  if (ordinaryWords.has(typedKey)) return undefined;
  for (const [key, name] of namesByKey) {
    if (isTypoOf(typedKey, key) && name.split(' ').length >= words.length) return name;
  }
  return undefined;
}
