import { type Random, shuffleItems } from '../random';

const PAIR_COUNTS = [2, 3, 4, 5, 6, 6, 8, 8, 10, 10];
const SIMILAR_FACE_LEVELS = [6, 8, 10];

// Faces differ by shape, never by colour alone.
const DISTINCT_FACES = [
  'sunny',
  'boat',
  'key',
  'heart',
  'umbrella',
  'bicycle',
  'home',
  'cafe',
  'star',
  'flower',
] as const;
const SIMILAR_FACES = [
  'arrow-up-circle',
  'arrow-down-circle',
  'arrow-back-circle',
  'arrow-forward-circle',
  'add-circle',
  'remove-circle',
  'close-circle',
  'checkmark-circle',
  'alert-circle',
  'play-circle',
] as const;
export type CardFace = (typeof DISTINCT_FACES)[number] | (typeof SIMILAR_FACES)[number];

export interface PairsState {
  cards: readonly CardFace[];
  matchedFaces: readonly CardFace[];
  /** Unmatched cards that are face up. Two of them are a mismatch. */
  openIndexes: readonly number[];
  turnCount: number;
}

export function createPairsRound(level: number, random: Random): PairsState {
  const faces = shuffleItems<CardFace>(
    SIMILAR_FACE_LEVELS.includes(level) ? SIMILAR_FACES : DISTINCT_FACES,
    random,
  ).slice(0, PAIR_COUNTS[level - 1]);
  return {
    cards: shuffleItems([...faces, ...faces], random),
    matchedFaces: [],
    openIndexes: [],
    turnCount: 0,
  };
}

export function getMismatchDisplayMs(level: number): number {
  return 2600 - 120 * level;
}

/** Flipping a card while a mismatch is displayed closes the mismatch and starts the next turn. */
export function flipCard(state: PairsState, index: number): PairsState {
  const face = state.cards[index];
  if (!face || state.matchedFaces.includes(face)) return state;
  const [firstIndex, secondIndex] = state.openIndexes;
  if (firstIndex === undefined || secondIndex !== undefined) return { ...state, openIndexes: [index] };
  if (firstIndex === index) return state;

  const turnCount = state.turnCount + 1;
  if (state.cards[firstIndex] !== face) return { ...state, turnCount, openIndexes: [firstIndex, index] };
  return { ...state, turnCount, openIndexes: [], matchedFaces: [...state.matchedFaces, face] };
}

/** A perfect memory needs at most 2 × pairs − 1 turns, so that number scores 100. */
export function scorePairs(pairCount: number, turnCount: number): number {
  return Math.min(100, Math.floor((100 * (2 * pairCount - 1)) / turnCount));
}
