import { randomUUID } from 'node:crypto';
import type { UserTransaction } from '@keenwell/backend/app/context';
import { listRounds, saveRound } from '@keenwell/backend/app/services/games/rounds';
import { saveSession } from '@keenwell/backend/app/services/tests/sessions';
import { getUtcOffset } from '@keenwell/backend/app/time-zones';
import { addMinutes } from '@keenwell/domain/calendar';
import type { TestType } from '@keenwell/domain/enums';
import { pickInteger, type Random, shuffleItems } from '@keenwell/domain/random';
import { scoreItems } from '@keenwell/domain/tests/scoring';
import { DEMO_TIME_ZONE } from './accounts';

const ANIMALS = 'dog cat horse cow sheep pig lion tiger elephant giraffe rabbit fox robin salmon'.split(' ');

/** Saves a session in which the last `mistakeCount` answers are missing. */
export async function takeTest(
  tx: UserTransaction,
  testType: TestType,
  form: string,
  mistakeCount: number,
): Promise<void> {
  const session = {
    testType,
    form,
    startedAt: addMinutes(tx.now, -5),
    finishedAt: tx.now,
    utcOffsetMinutes: getUtcOffset(tx.now, DEMO_TIME_ZONE),
  };
  const correctAnswers =
    testType === 'fluency'
      ? ANIMALS
      : scoreItems({ ...session, answers: [] }).map(({ expected }) => expected ?? '');
  const answers = correctAnswers.map((answer, index) =>
    index < correctAnswers.length - mistakeCount ? answer : '',
  );
  await saveSession(tx, randomUUID(), { ...session, answers, status: 'completed' });
}

export async function playRound(tx: UserTransaction, random: Random): Promise<void> {
  const [current] = shuffleItems((await listRounds(tx, tx.user.id, undefined)).levels, random);
  if (!current) return;
  const { game, level } = current;
  const rawScore = Math.min(100, pickInteger(random, 78, 112) - 7 * level);
  const score = game === 'sequence' ? 20 * Math.round(rawScore / 20) : rawScore;
  await saveRound(tx, randomUUID(), {
    game,
    level,
    score,
    durationSec: pickInteger(random, 40, 150),
    playedAt: tx.now,
  });
}
