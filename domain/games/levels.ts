import type { GameLevel, GameRound } from '../api/games';
import { GAMES } from '../enums';
import { LIMITS } from '../limits';

export const PASS_SCORE = 80;
export const ROUNDS_PER_LEVEL = 3;

export const INITIAL_LEVELS: readonly GameLevel[] = GAMES.map((game) => ({ game, level: 1, streak: 0 }));

type ScoredRound = Pick<GameRound, 'game' | 'level' | 'score'>;

/** Returns the levels after `rounds`, which is sorted oldest first. */
export function advanceLevels(levels: readonly GameLevel[], rounds: readonly ScoredRound[]): GameLevel[] {
  return levels.map((level) => rounds.reduce(advanceLevel, level));
}

function advanceLevel(current: GameLevel, round: ScoredRound): GameLevel {
  if (round.game !== current.game || round.level !== current.level) return current;
  if (round.score < PASS_SCORE) return { ...current, streak: 0 };
  if (current.streak + 1 < ROUNDS_PER_LEVEL) return { ...current, streak: current.streak + 1 };
  return { ...current, level: Math.min(LIMITS.gameLevel, current.level + 1), streak: 0 };
}
