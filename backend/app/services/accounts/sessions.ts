import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@keenwell/domain/api/accounts';
import { addMinutes, type Instant } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/enums';
import type { AuthenticatedUser, Transaction } from '../../context';
import type { SignInMethod } from '../../database/tables/accounts';
import { UnauthorizedError } from '../../errors';
import { notifyUsers } from '../../realtime/notifications';
import { signAccessToken } from './access-tokens';

const IDLE_TIMEOUT_DAYS: Record<Role, number> = { senior: 180, formal: 30, informal: 30 };
const ROTATION_GRACE_MINUTES = 1;

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
const getExpiry = (role: Role, now: Instant) => addMinutes(now, IDLE_TIMEOUT_DAYS[role] * 24 * 60);

export async function startSession(
  tx: Transaction,
  { id, role }: Pick<AuthenticatedUser, 'id' | 'role'>,
  method: SignInMethod,
): Promise<Tokens> {
  const sessionId = randomUUID();
  await tx.db
    .insertInto('sessions')
    .values({ id: sessionId, userId: id, method, createdAt: tx.now, expiresAt: getExpiry(role, tx.now) })
    .execute();
  return issueTokens(tx, { id, role, sessionId }, 0);
}

/** A response can be lost, so a token stays valid until one minute after a later generation is first used. */
export async function refreshSession(tx: Transaction, refreshToken: string): Promise<Tokens> {
  const { db, now } = tx;
  const token = await findRefreshToken(tx, refreshToken);
  if (!token) throw new UnauthorizedError();
  const { generation, ...user } = token;

  await db
    .updateTable('sessions')
    .set({ expiresAt: getExpiry(user.role, now) })
    .where('id', '=', user.sessionId)
    .execute();
  await db
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', user.sessionId)
    .where('validUntil', '<=', now)
    .execute();
  await db
    .updateTable('refreshTokens')
    .set({ validUntil: addMinutes(now, ROTATION_GRACE_MINUTES) })
    .where('sessionId', '=', user.sessionId)
    .where('generation', '<', generation)
    .where('validUntil', 'is', null)
    .execute();
  return issueTokens(tx, user, generation + 1);
}

export async function logOut(tx: Transaction, refreshToken: string): Promise<void> {
  const token = await findRefreshToken(tx, refreshToken);
  if (token) await endSession(tx, token.id, token.sessionId);
}

export async function endSessions(tx: Transaction, userId: string, exceptSessionId?: string): Promise<void> {
  for (const { id } of await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .execute()) {
    if (id !== exceptSessionId) await endSession(tx, userId, id);
  }
}

/** Also deletes the session's refresh tokens and device tokens, by cascade, and closes its sockets. */
async function endSession(tx: Transaction, userId: string, sessionId: string): Promise<void> {
  await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await notifyUsers(tx, [userId], { type: 'session:ended', data: { sessionId } });
}

function findRefreshToken({ db, now }: Transaction, refreshToken: string) {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessionId', 'generation'])
    .where('hash', '=', hashToken(refreshToken))
    .where('expiresAt', '>', now)
    .where((eb) => eb('validUntil', 'is', null).or('validUntil', '>', now))
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

async function issueTokens(
  { db, context }: Transaction,
  user: AuthenticatedUser,
  generation: number,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), sessionId: user.sessionId, generation })
    .execute();
  return { accessToken: await signAccessToken(context, user), refreshToken };
}
