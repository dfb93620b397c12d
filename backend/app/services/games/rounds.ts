import type { Cursor } from '@keenwell/domain/api/common';
import type { GameList, GameRound, GameRoundInput } from '@keenwell/domain/api/games';
import { getEarlier } from '@keenwell/domain/calendar';
import { advanceLevels, INITIAL_LEVELS } from '@keenwell/domain/games/levels';
import type { UserTransaction } from '../../context';
import { buildPage, isBeforeCursor } from '../../database/pagination';
import { notifyDataChanged } from '../../realtime/notifications';
import { getLocalDate } from '../../time-zones';
import { requireSenior } from '../sharing/access';
import { lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';

const PAGE_SIZE = 100;

/** A stored round is immutable. */
export async function saveRound(tx: UserTransaction, id: string, input: GameRoundInput): Promise<GameRound> {
  const senior = await lockSenior(tx, tx.user.id);
  const existing = await tx.db.selectFrom('gameRounds').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing) return existing;

  const playedAt = getEarlier(input.playedAt, tx.now);
  const round = {
    ...input,
    id,
    seniorId: senior.id,
    playedAt,
    date: getLocalDate(playedAt, senior.timeZone),
  };
  await tx.db.insertInto('gameRounds').values(round).execute();
  await notifyDataChanged(tx, senior.id, 'games');
  await refreshStatus(tx, senior, {
    kind: 'round_played',
    game: round.game,
    level: round.level,
    score: round.score,
  });
  return round;
}

export async function listRounds(
  tx: UserTransaction,
  seniorId: string,
  cursor: Cursor | undefined,
): Promise<GameList> {
  const seniorRounds = tx.db.selectFrom('gameRounds').where('seniorId', '=', seniorId);
  const [, pageRows, allRounds] = await Promise.all([
    requireSenior(tx, seniorId, 'games'),
    seniorRounds
      .selectAll()
      .where(isBeforeCursor(cursor, 'playedAt', 'id'))
      .orderBy('playedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    seniorRounds.select(['game', 'level', 'score']).orderBy('playedAt').orderBy('id').execute(),
  ]);
  return {
    ...buildPage(pageRows, PAGE_SIZE, ({ playedAt }) => playedAt),
    levels: advanceLevels(INITIAL_LEVELS, allRounds),
  };
}
