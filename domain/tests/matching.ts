import calculateEditDistance from 'damerau-levenshtein';
import pluralize from 'pluralize';
import { normalizeText } from '../normalization';

const ARTICLES = new Set(['a', 'an', 'the']);
const MIN_LENGTH_FOR_TYPO = 4;

/** Splits typed text into lower-case words, dropping diacritics, punctuation and articles. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .replaceAll("'", '')
    .split(/[^a-z]+/)
    .filter((word) => word !== '' && !ARTICLES.has(word));
}

/** Returns the comparison key of a phrase: no spaces, and the last word in the singular. */
export function getMatchKey(words: readonly string[]): string {
  return words.slice(0, -1).join('') + pluralize.singular(words.at(-1) ?? '');
}

/** True when `typed` is one insertion, deletion, substitution or transposition from an `expected` of 4+ letters. */
export function isTypoOf(typed: string, expected: string): boolean {
  if (expected.length < MIN_LENGTH_FOR_TYPO || Math.abs(typed.length - expected.length) > 1) return false;
  // One edit cannot change both ends of such a word. This check skips most of the distance calculations.
  if (typed.at(0) !== expected.at(0) && typed.at(-1) !== expected.at(-1)) return false;
  return calculateEditDistance(typed, expected).steps === 1;
}

/** True when the whole of `answer` is `expected` or its plural, allowing one typo. */
export function matchesWord(answer: string, expected: string): boolean {
  const words = splitWords(answer);
  const typed = words.join('');
  return (
    getMatchKey(words) === getMatchKey([expected]) ||
    [expected, pluralize.plural(expected)].some((form) => typed === form || isTypoOf(typed, form))
  );
}
