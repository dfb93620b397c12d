import type { TestSessionDetail } from '@keenwell/domain/api/tests';
import type { TestType } from '@keenwell/domain/enums';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { notifyDataChanged } from '../../realtime/notifications';
import { lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';
import { findSession, getSessionDetail } from './sessions';

export async function setSessionAside(
  tx: UserTransaction,
  sessionId: string,
  reason: string,
): Promise<TestSessionDetail> {
  const { seniorId, testType } = requireRow(await findSession(tx, sessionId));
  const senior = await lockSenior(tx, seniorId);
  const inserted = await tx.db
    .insertInto('testSetAsides')
    .values({ sessionId, seniorId, reason })
    .onConflict((conflict) => conflict.doNothing())
    .returning('sessionId')
    .executeTakeFirst();
  if (inserted) {
    await notifyDataChanged(tx, seniorId, 'tests');
    await refreshStatus(tx, senior, { kind: 'test_set_aside', sessionId, testType, reason });
  }
  return getSessionDetail(tx, sessionId);
}

export async function restoreSession(tx: UserTransaction, sessionId: string): Promise<TestSessionDetail> {
  const { seniorId, testType } = requireRow(await findSession(tx, sessionId));
  const senior = await lockSenior(tx, seniorId);
  const deleted = await tx.db
    .deleteFrom('testSetAsides')
    .where('sessionId', '=', sessionId)
    .returning('sessionId')
    .executeTakeFirst();
  if (deleted) {
    await notifyDataChanged(tx, seniorId, 'tests');
    await refreshStatus(tx, senior, { kind: 'test_restored', sessionId, testType });
  }
  return getSessionDetail(tx, sessionId);
}

export async function requestTest(tx: UserTransaction, seniorId: string, testType: TestType): Promise<void> {
  const senior = await lockSenior(tx, seniorId);
  await tx.db
    .insertInto('testRequests')
    .values({ seniorId, testType, requestedAt: tx.now })
    .onConflict((conflict) => conflict.columns(['seniorId', 'testType']).doUpdateSet({ requestedAt: tx.now }))
    .execute();
  await notifyDataChanged(tx, seniorId, 'tests');
  await refreshStatus(tx, senior, { kind: 'test_requested', testType });
}
