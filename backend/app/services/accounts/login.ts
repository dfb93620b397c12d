import { randomUUID } from 'node:crypto';
import type { CodeLogin, Credentials, Tokens } from '@keenwell/domain/api/accounts';
import { type Context, runAsSystem } from '../../context';
import { ValidationError } from '../../errors';
import { enqueueJob } from '../../jobs/job';
import sendCodeMail from '../../jobs/tasks/send-code-mail';
import { enforceAttemptLimit, recordAttempt } from './attempts';
import { hashPassword, verifyPassword } from './passwords';
import { startSession } from './sessions';
import { consumeVerificationCode, createCodeError } from './verification-codes';

/** Verified for an unknown address, so that the response time matches that of a known one. */
const dummyPasswordHash = hashPassword(randomUUID());

export function findAccount({ database }: Context, email: string) {
  return database.system
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select(['id', 'role', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function logInWithPassword(context: Context, { email, password }: Credentials): Promise<Tokens> {
  const account = await findAccount(context, email);
  const isCorrect = await verifyPassword(account?.passwordHash ?? (await dummyPasswordHash), password);
  if (account)
    await enforceAttemptLimit(context, {
      userId: account.id,
      kind: 'password',
      countsTowardsLimit: !isCorrect,
    });
  if (!account || !isCorrect)
    throw new ValidationError('password', 'That e-mail address and password do not match.', 'wrong_password');
  return runAsSystem(context, (tx) => startSession(tx, account, 'password'));
}

/** Succeeds for every `email`, including unknown and rate-limited ones, so that the response reveals no account. */
export async function requestSignInCode(context: Context, email: string): Promise<void> {
  const account = await findAccount(context, email);
  if (!account) return;
  const isWithinLimit = await recordAttempt(context, {
    userId: account.id,
    kind: 'code_request',
    countsTowardsLimit: true,
  });
  if (isWithinLimit)
    await runAsSystem(context, (tx) =>
      enqueueJob(tx, sendCodeMail, { userId: account.id, purpose: 'sign_in' }),
    );
}

export async function logInWithCode(context: Context, { email, code }: CodeLogin): Promise<Tokens> {
  const account = await findAccount(context, email);
  if (!account) throw createCodeError('incorrect');
  const result = await runAsSystem(context, (tx) => consumeVerificationCode(tx, account.id, 'sign_in', code));
  if (result !== 'valid') throw createCodeError(result);
  return runAsSystem(context, (tx) => startSession(tx, account, 'code'));
}
