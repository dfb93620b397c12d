import type { Instant } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/vocabulary';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Actor, Context } from '../../context';

const LIFETIME_SECONDS = 15 * 60;

export interface Bearer {
  user: Actor;
  expiresAt: Instant;
}

interface Claims {
  sub: string;
  role: Role;
  sid: string;
  exp: number;
}

const keyOf = ({ settings }: Context) => new TextEncoder().encode(settings.JWT_SECRET);

export function signAccessToken(context: Context, user: Actor): Promise<string> {
  const issuedAt = Math.floor(Date.parse(context.clock()) / 1000);
  return new SignJWT({ role: user.role, sid: user.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + LIFETIME_SECONDS)
    .sign(keyOf(context));
}

// Only the signature's check is remembered. The database checks the sign-in itself on every request.
const verified = new LRUCache<string, Bearer & { secret: string }>({ max: 10_000 });

/** Gives nothing for a token that is malformed, forged or expired. */
export async function readAccessToken(context: Context, token: string): Promise<Bearer | undefined> {
  const now = context.clock();
  const secret = context.settings.JWT_SECRET;
  const known = verified.get(token);
  if (known?.secret === secret) return known.expiresAt > now ? known : undefined;
  try {
    const { payload } = await jwtVerify<Claims>(token, keyOf(context), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'role', 'sid', 'exp'],
      currentDate: new Date(now),
    });
    const bearer = {
      user: { id: payload.sub, role: payload.role, sessionId: payload.sid },
      expiresAt: new Date(payload.exp * 1000).toISOString(),
    };
    verified.set(token, { ...bearer, secret });
    return bearer;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
