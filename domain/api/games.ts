import * as z from 'zod';
import { GAMES } from '../vocabulary';
import { listOf, stored } from './common';

export const GameRound = z.object({
  id: stored.id,
  seniorId: stored.id,
  game: z.enum(GAMES),
  level: z.number(),
  score: z.number(),
  durationSec: z.number(),
  playedAt: stored.instant,
});
export type GameRound = z.output<typeof GameRound>;

export const GameStanding = z.object({
  game: z.enum(GAMES),
  level: z.number(),
  streak: z.number().describe('Good rounds in a row at this level'),
});
export type GameStanding = z.output<typeof GameStanding>;

/** Rounds come newest first. */
export const GameList = listOf(GameRound).extend({ standings: z.array(GameStanding) });
export type GameList = z.output<typeof GameList>;
