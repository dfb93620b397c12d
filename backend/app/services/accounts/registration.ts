import { randomUUID } from 'node:crypto';
import type { Registration, Tokens } from '@keenwell/domain/api/accounts';
import { type Context, runAsSystem } from '../../context';
import { ConflictError } from '../../errors';
import { createStatus } from '../tracking/status';
import { enqueueConfirmationMail } from './email-address';
import { issueInviteCode } from './invite-codes';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

export async function registerUser(
  context: Context,
  { email, password, role }: Registration,
): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  return runAsSystem(context, async (tx) => {
    const { db, now } = tx;
    const userId = randomUUID();
    await db.insertInto('users').values({ id: userId, role, createdAt: now }).execute();
    const inserted = await db
      .insertInto('credentials')
      .values({ userId, email, passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (!inserted)
      throw new ConflictError(
        'email_taken',
        'This address already has an account. Sign in instead.',
        'email',
      );
    await db.insertInto('profiles').values({ userId }).execute();
    await db.insertInto('notificationSettings').values({ userId }).execute();
    await issueInviteCode(tx, userId);
    if (role === 'senior') await createStatus(tx, userId);
    await enqueueConfirmationMail(tx, userId);
    return startSession(tx, { id: userId, role }, 'password');
  });
}
