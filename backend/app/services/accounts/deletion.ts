import { addMinutes } from '@keenwell/domain/calendar';
import { LIMITS } from '@keenwell/domain/limits';
import { sql } from 'kysely';
import { runAsSystem, type Transaction, type UserTransaction } from '../../context';
import { deleteUserMedia } from '../media/cleanup';
import { notifyAccessChanged } from '../sharing/links';
import { endSessions } from './sessions';

/** Foreign keys delete the user's other records, or set their author to null where the content remains. */
export async function deleteAccount({ context, user }: UserTransaction): Promise<void> {
  await runAsSystem(context, async (tx) => {
    const { db } = tx;
    // Takes the status row's lock first, as every other write about a senior does, to avoid deadlocks.
    await db.deleteFrom('seniorStatus').where('seniorId', '=', user.id).execute();
    const links = await db
      .selectFrom('links')
      .select(['seniorId', 'caregiverId'])
      .where((eb) => eb('seniorId', '=', user.id).or('caregiverId', '=', user.id))
      .execute();
    for (const link of links) await notifyAccessChanged(tx, link);
    await endSessions(tx, user.id);
    await db.deleteFrom('reports').where('authorId', '=', user.id).where('status', '=', 'draft').execute();
    await deleteUserMedia(tx, user.id);
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    await sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where strpos(key, ${user.id}) > 0`.execute(
      db,
    );
  });
}

export async function deleteExpiredRecords({ db, now }: Transaction): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('verificationCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('invitations').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('attempts')
    .where('attemptedAt', '<=', addMinutes(now, -LIMITS.failedAttemptWindowMinutes))
    .execute();
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`.execute(db);
}
