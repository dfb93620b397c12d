import { addMinutes } from '@keenwell/domain/calendar';
import { LIMITS } from '@keenwell/domain/limits';
import { sql } from 'kysely';
import { type Context, runAsSystem } from '../../context';
import type { AttemptKind } from '../../database/tables/accounts';
import { HttpError } from '../../errors';

interface Attempt {
  userId: string;
  kind: AttemptKind;
  /** False for a correct password or code. */
  countsTowardsLimit: boolean;
}

/** Returns false when the limit was already reached. Uses its own transaction, so a failed request cannot undo it. */
export function recordAttempt(
  context: Context,
  { userId, kind, countsTowardsLimit }: Attempt,
): Promise<boolean> {
  return runAsSystem(context, async ({ db, now }) => {
    await sql`select pg_advisory_xact_lock(hashtext(${userId}), hashtext(${kind}))`.execute(db);
    const recentAttempts = await db
      .selectFrom('attempts')
      .select('attemptedAt')
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .where('attemptedAt', '>', addMinutes(now, -LIMITS.failedAttemptWindowMinutes))
      .execute();
    if (recentAttempts.length >= LIMITS.failedAttempts) return false;
    if (countsTowardsLimit)
      await db.insertInto('attempts').values({ userId, kind, attemptedAt: now }).execute();
    return true;
  });
}

/**
 * Call this after checking a guess and before revealing the result. Past the limit it rejects correct and incorrect
 * guesses alike, so that parallel guessing has no advantage.
 */
export async function enforceAttemptLimit(context: Context, attempt: Attempt): Promise<void> {
  if (await recordAttempt(context, attempt)) return;
  throw new HttpError(
    429,
    'too_many_attempts',
    `Too many tries. Please wait ${LIMITS.failedAttemptWindowMinutes} minutes and try again.`,
  );
}
