import type { TestList, TestSession, TestSessionDetail, TestSessionInput } from '@keenwell/domain/api/tests';
import { getEarlier } from '@keenwell/domain/calendar';
import { MAX_SCORES } from '@keenwell/domain/tests/bands';
import { scoreItems, scoreSession } from '@keenwell/domain/tests/scoring';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { notifyDataChanged } from '../../realtime/notifications';
import { getLocalDate, getUtcOffset } from '../../time-zones';
import { requireSenior } from '../sharing/access';
import { lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';

export function findSession({ db }: UserTransaction, id: string) {
  return db.selectFrom('testSessions').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The server scores the answers itself. A completed or abandoned session is immutable. */
export async function saveSession(
  tx: UserTransaction,
  id: string,
  input: TestSessionInput,
): Promise<TestSession> {
  const senior = await lockSenior(tx, tx.user.id);
  const existing = await findSession(tx, id);
  if (existing && existing.status !== 'in_progress') return existing;

  // Timestamps are capped, so that a device with a fast clock cannot make a session the latest one indefinitely.
  const startedAt = getEarlier(input.startedAt, tx.now);
  const finishedAt = input.finishedAt ? getEarlier(input.finishedAt, tx.now) : null;
  const utcOffsetMinutes = input.utcOffsetMinutes ?? getUtcOffset(startedAt, senior.timeZone);
  const result =
    input.status === 'completed' && finishedAt
      ? scoreSession({ ...input, startedAt, finishedAt, utcOffsetMinutes })
      : undefined;
  const values = {
    ...input,
    ...(result ?? { score: null, maxScore: MAX_SCORES[input.testType], uncappedScore: null, band: null }),
    startedAt,
    finishedAt,
    utcOffsetMinutes,
    date: getLocalDate(finishedAt ?? startedAt, senior.timeZone),
  };
  const session = await tx.db
    .insertInto('testSessions')
    .values({ ...values, id, seniorId: senior.id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();

  if (result) {
    const { score, maxScore, band } = result;
    await notifyDataChanged(tx, senior.id, 'tests');
    await refreshStatus(tx, senior, {
      kind: 'test_finished',
      sessionId: id,
      testType: input.testType,
      score,
      maxScore,
      band,
    });
  }
  return session;
}

export async function listSessions(tx: UserTransaction, seniorId: string): Promise<TestList> {
  const [{ today }, items, requests] = await Promise.all([
    requireSenior(tx, seniorId, 'tests'),
    tx.db
      .selectFrom('testSessions')
      .selectAll()
      .where('seniorId', '=', seniorId)
      .orderBy((eb) => eb.fn.coalesce('finishedAt', 'startedAt'), 'desc')
      .execute(),
    tx.db
      .selectFrom('testRequests')
      .select(['testType', 'requestedAt'])
      .where('seniorId', '=', seniorId)
      .execute(),
  ]);
  return { items, requests, today };
}

export async function getSessionDetail(tx: UserTransaction, id: string): Promise<TestSessionDetail> {
  const session = requireRow(await findSession(tx, id));
  const setAside = await tx.db
    .selectFrom('testSetAsides')
    .select('reason')
    .where('sessionId', '=', id)
    .executeTakeFirst();
  const { status, finishedAt } = session;
  const items = status === 'completed' && finishedAt ? scoreItems({ ...session, finishedAt }) : [];
  return { ...session, items, setAsideReason: setAside?.reason ?? null };
}
