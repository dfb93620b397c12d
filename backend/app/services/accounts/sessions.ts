import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@keenwell/domain/api/accounts';
import { addMinutes, type Instant } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/vocabulary';
import type { Actor, Work } from '../../context';
import { notify, toUsers } from '../../realtime/notify';
import { signedOut } from '../../refusals';
import { signAccessToken } from './access-tokens';

const IDLE_DAYS: Record<Role, number> = { senior: 180, formal: 30, informal: 30 };
const GRACE_MINUTES = 1;

const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');
const expiryFor = (role: Role, now: Instant) => addMinutes(now, IDLE_DAYS[role] * 24 * 60);

export async function startSession(work: Work, { id, role }: Pick<Actor, 'id' | 'role'>): Promise<Tokens> {
  const sessionId = randomUUID();
  await work.db
    .insertInto('sessions')
    .values({ id: sessionId, userId: id, createdAt: work.now, expiresAt: expiryFor(role, work.now) })
    .execute();
  return issueTokens(work, { id, role, sessionId }, 0);
}

/** A reply can be lost, so a token stays good until a minute after one of a later generation is first used. */
export async function refreshSession(work: Work, refreshToken: string): Promise<Tokens> {
  const { db, now } = work;
  const token = await findToken(work, refreshToken);
  if (!token) throw signedOut();
  const { generation, ...user } = token;

  await db
    .updateTable('sessions')
    .set({ expiresAt: expiryFor(user.role, now) })
    .where('id', '=', user.sessionId)
    .execute();
  await db
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', user.sessionId)
    .where('retiresAt', '<=', now)
    .execute();
  await db
    .updateTable('refreshTokens')
    .set({ retiresAt: addMinutes(now, GRACE_MINUTES) })
    .where('sessionId', '=', user.sessionId)
    .where('generation', '<', generation)
    .where('retiresAt', 'is', null)
    .execute();
  return issueTokens(work, user, generation + 1);
}

export async function signOut(work: Work, refreshToken: string): Promise<void> {
  const token = await findToken(work, refreshToken);
  if (token) await endSession(work, token.id, token.sessionId);
}

/** The session's refresh tokens and device tokens go with it, and its sockets close. */
export async function endSession(work: Work, userId: string, sessionId: string): Promise<void> {
  await work.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await notify(work, toUsers(userId), { type: 'session:ended', data: { sessionId } });
}

function findToken({ db, now }: Work, refreshToken: string) {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessionId', 'generation'])
    .where('hash', '=', hashOf(refreshToken))
    .where('expiresAt', '>', now)
    .where((eb) => eb('retiresAt', 'is', null).or('retiresAt', '>', now))
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

async function issueTokens({ db, context }: Work, user: Actor, generation: number): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashOf(refreshToken), sessionId: user.sessionId, generation })
    .execute();
  return { accessToken: await signAccessToken(context, user), refreshToken };
}
