import type { Credentials, User } from '@keenwell/domain/api/accounts';
import pg from 'pg';
import { runAsSystem, type Transaction, type UserTransaction } from '../../context';
import { ConflictError } from '../../errors';
import { enqueueJob } from '../../jobs/job';
import sendCodeMail from '../../jobs/tasks/send-code-mail';
import { enforceAttemptLimit } from './attempts';
import { requirePassword } from './passwords';
import { getProfile } from './profile';
import { consumeVerificationCode, createCodeError } from './verification-codes';

export function enqueueConfirmationMail(tx: Transaction, userId: string): Promise<void> {
  return enqueueJob(tx, sendCodeMail, { userId, purpose: 'confirm' });
}

export async function resendConfirmation(tx: UserTransaction): Promise<void> {
  await enforceAttemptLimit(tx.context, {
    userId: tx.user.id,
    kind: 'code_request',
    countsTowardsLimit: true,
  });
  await enqueueConfirmationMail(tx, tx.user.id);
}

export async function confirmEmail(tx: UserTransaction, code: string): Promise<User> {
  const user = await getProfile(tx);
  if (user.emailConfirmed) return user;
  const result = await runAsSystem(tx.context, async (systemTx) => {
    const codeResult = await consumeVerificationCode(systemTx, user.id, 'confirm', code);
    if (codeResult === 'valid')
      await systemTx.db
        .updateTable('credentials')
        .set({ emailConfirmed: true })
        .where('userId', '=', user.id)
        .execute();
    return codeResult;
  });
  if (result !== 'valid') throw createCodeError(result);
  return { ...user, emailConfirmed: true };
}

/** The new address is unconfirmed until its code is entered. */
export async function changeEmail(tx: UserTransaction, { email, password }: Credentials): Promise<User> {
  await requirePassword(tx, 'password', password);
  const user = await getProfile(tx);
  if (user.email === email) return user;
  await enforceAttemptLimit(tx.context, { userId: user.id, kind: 'code_request', countsTowardsLimit: true });
  await runAsSystem(tx.context, async (systemTx) => {
    await storeEmail(systemTx, user.id, { email, emailConfirmed: false });
    await enqueueConfirmationMail(systemTx, user.id);
  });
  return { ...user, email, emailConfirmed: false };
}

export async function storeEmail(
  { db }: Transaction,
  userId: string,
  address: Pick<User, 'email' | 'emailConfirmed'>,
): Promise<void> {
  try {
    await db.updateTable('credentials').set(address).where('userId', '=', userId).execute();
  } catch (error) {
    const isTaken = error instanceof pg.DatabaseError && error.constraint === 'credentials_email_key';
    throw isTaken
      ? new ConflictError('email_taken', 'Another account already has this address.', 'email')
      : error;
  }
}
