import { addMinutes } from '@keenwell/domain/calendar';
import { LIMITS } from '@keenwell/domain/limits';
import { sql } from 'kysely';
import { asSystem, type Context } from '../../context';
import type { AttemptKind } from '../../database/tables/accounts';
import { Refusal } from '../../refusals';

/**
 * Call this after checking a guess and before telling its result. Past the limit it refuses right and wrong
 * guesses alike, so guessing in parallel gains nothing. It has a transaction of its own, which the refusal of
 * the request does not undo.
 */
export async function limitAttempts(
  context: Context,
  userId: string,
  kind: AttemptKind,
  counts: boolean,
): Promise<void> {
  await asSystem(context, async ({ db, now }) => {
    await sql`select pg_advisory_xact_lock(hashtext(${userId}), hashtext(${kind}))`.execute(db);
    const windowStart = addMinutes(now, -LIMITS.wrongAttemptMinutes);
    await db
      .deleteFrom('attempts')
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .where('at', '<=', windowStart)
      .execute();
    const recent = await db
      .selectFrom('attempts')
      .select('at')
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .execute();
    if (recent.length >= LIMITS.wrongAttempts) {
      throw new Refusal(
        429,
        'too_many_attempts',
        `Too many tries. Please wait ${LIMITS.wrongAttemptMinutes} minutes and try again.`,
      );
    }
    if (counts) await db.insertInto('attempts').values({ userId, kind, at: now }).execute();
  });
}
