import type { PasswordChange } from '@keenwell/domain/api/accounts';
import { addMinutes } from '@keenwell/domain/calendar';
import { hash, verify } from '@node-rs/argon2';
import { runAsSystem, type UserTransaction } from '../../context';
import { ValidationError } from '../../errors';
import { enforceAttemptLimit } from './attempts';
import { endSessions } from './sessions';

const RESET_WINDOW_MINUTES = 30;

// NFKC, because keyboards encode an accented letter as either one or two code points.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Throws a `ValidationError` for `field` unless `password` is the user's current password. */
export async function requirePassword(
  { db, context, user }: UserTransaction,
  field: string,
  password: string,
): Promise<void> {
  const { passwordHash } = await db
    .selectFrom('credentials')
    .select('passwordHash')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  const isCorrect = await verifyPassword(passwordHash, password);
  await enforceAttemptLimit(context, { userId: user.id, kind: 'password', countsTowardsLimit: !isCorrect });
  if (!isCorrect) throw new ValidationError(field, 'That is not your current password.', 'wrong_password');
}

/** Also ends the user's other sessions. */
export async function changePassword(
  tx: UserTransaction,
  { password, currentPassword }: PasswordChange,
): Promise<void> {
  const { context, user } = tx;
  if (currentPassword !== undefined) await requirePassword(tx, 'currentPassword', currentPassword);
  else if (!(await isRecentCodeSession(tx)))
    throw new ValidationError(
      'currentPassword',
      'Enter your current password, or sign in again with a code.',
      'password_required',
    );

  const passwordHash = await hashPassword(password);
  await runAsSystem(context, async (systemTx) => {
    await systemTx.db
      .updateTable('credentials')
      .set({ passwordHash })
      .where('userId', '=', user.id)
      .execute();
    await systemTx.db
      .deleteFrom('attempts')
      .where('userId', '=', user.id)
      .where('kind', '=', 'password')
      .execute();
    await endSessions(systemTx, user.id, user.sessionId);
  });
}

async function isRecentCodeSession({ context, user, now }: UserTransaction): Promise<boolean> {
  const session = await context.database.system
    .selectFrom('sessions')
    .select(['method', 'createdAt'])
    .where('id', '=', user.sessionId)
    .executeTakeFirst();
  return session?.method === 'code' && now < addMinutes(session.createdAt, RESET_WINDOW_MINUTES);
}
