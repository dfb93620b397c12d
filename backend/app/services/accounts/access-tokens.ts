import type { Instant } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/enums';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { AuthenticatedUser, Context } from '../../context';

const LIFETIME_SECONDS = 15 * 60;

export interface VerifiedToken {
  user: AuthenticatedUser;
  expiresAt: Instant;
}

interface Claims {
  sub: string;
  role: Role;
  sid: string;
  exp: number;
}

const getSigningKey = ({ settings }: Context) => new TextEncoder().encode(settings.JWT_SECRET);

export function signAccessToken(context: Context, user: AuthenticatedUser): Promise<string> {
  const issuedAt = Math.floor(Date.parse(context.getNow()) / 1000);
  return new SignJWT({ role: user.role, sid: user.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + LIFETIME_SECONDS)
    .sign(getSigningKey(context));
}

// Caches only the signature check. The database checks the session on every request.
const verifiedTokens = new LRUCache<string, VerifiedToken & { secret: string }>({ max: 10_000 });

/** Returns `undefined` when `token` is malformed, has an invalid signature or has expired. */
export async function verifyAccessToken(context: Context, token: string): Promise<VerifiedToken | undefined> {
  const now = context.getNow();
  const secret = context.settings.JWT_SECRET;
  const cached = verifiedTokens.get(token);
  if (cached?.secret === secret) return cached.expiresAt > now ? cached : undefined;
  try {
    const { payload } = await jwtVerify<Claims>(token, getSigningKey(context), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'role', 'sid', 'exp'],
      currentDate: new Date(now),
    });
    const verified = {
      user: { id: payload.sub, role: payload.role, sessionId: payload.sid },
      expiresAt: new Date(payload.exp * 1000).toISOString(),
    };
    verifiedTokens.set(token, { ...verified, secret });
    return verified;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
