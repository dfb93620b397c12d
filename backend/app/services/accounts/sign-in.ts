import { randomUUID } from 'node:crypto';
import type { Login, Registration, Tokens } from '@keenwell/domain/api/accounts';
import { hash, verify } from '@node-rs/argon2';
import { asSystem, type Context } from '../../context';
import { conflict, invalid } from '../../refusals';
import { startTracking } from '../tracking/changes';
import { limitAttempts } from './attempts';
import { queueConfirmation } from './confirmation';
import { issueInviteCode } from './invite-codes';
import { startSession } from './sessions';

export async function register(context: Context, { email, password, role }: Registration): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  return asSystem(context, async (work) => {
    const { db, now } = work;
    const userId = randomUUID();
    await db.insertInto('users').values({ id: userId, role, createdAt: now }).execute();
    const created = await db
      .insertInto('credentials')
      .values({ userId, email, passwordHash })
      .onConflict((taken) => taken.column('email').doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (!created)
      throw conflict('email_taken', 'This address already has an account. Sign in instead.', 'email');
    await db.insertInto('profiles').values({ userId }).execute();
    await db.insertInto('notificationSettings').values({ userId }).execute();
    await issueInviteCode(work, userId);
    if (role === 'senior') await startTracking(work, userId);
    await queueConfirmation(work, userId);
    return startSession(work, { id: userId, role });
  });
}

export async function logIn(context: Context, { email, password }: Login): Promise<Tokens> {
  const account = await context.database.system
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select(['id', 'role', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const right = await isPassword(account?.passwordHash ?? (await decoyHash), password);
  if (account) await limitAttempts(context, account.id, 'password', !right);
  if (!account || !right)
    throw invalid('password', 'That e-mail address and password do not match.', 'wrong_password');
  return asSystem(context, (work) => startSession(work, account));
}

// Keyboards write an accented letter as one character or as two.
const hashPassword = (password: string) => hash(password.normalize('NFKC'));
const isPassword = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize('NFKC'));

/** Checked for an unknown address, so that it takes as long as a known one. */
const decoyHash = hashPassword(randomUUID());
