import * as z from 'zod';
import { GAMES } from '../enums';
import { LIMITS } from '../limits';
import { createListSchema, instant, responseField } from './common';

export const GameRoundInput = z.object({
  game: z.enum(GAMES),
  level: z.int().min(1).max(LIMITS.gameLevel),
  score: z.int().min(0).max(100),
  durationSec: z.int32().min(0),
  playedAt: instant,
});
export type GameRoundInput = z.output<typeof GameRoundInput>;

export const GameRound = GameRoundInput.extend({
  id: responseField.id,
  seniorId: responseField.id,
  playedAt: responseField.instant,
  date: responseField.date.describe("The date of the round in the senior's time zone"),
});
export type GameRound = z.output<typeof GameRound>;

const GameLevel = z.object({
  game: z.enum(GAMES),
  level: z.number(),
  streak: z.number().describe('Consecutive rounds with a score of 80 or more at this level'),
});
export type GameLevel = z.output<typeof GameLevel>;

/** `items` is sorted newest first. */
export const GameList = createListSchema(GameRound).extend({ levels: z.array(GameLevel) });
export type GameList = z.output<typeof GameList>;
