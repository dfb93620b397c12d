import { DELETED_USER_NAME } from '@keenwell/domain/accounts';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { ForbiddenError } from '../../errors';

/** A select expression for a table that has an `author_id` column. */
export const AUTHOR_NAME = sql<string>`coalesce(app.get_caregiver_name(author_id), ${DELETED_USER_NAME})`.as(
  'authorName',
);

export async function isModerator({ db, user }: UserTransaction): Promise<boolean> {
  return (
    await db.selectFrom('users').select('isModerator').where('id', '=', user.id).executeTakeFirstOrThrow()
  ).isModerator;
}

export async function requireModerator(tx: UserTransaction): Promise<void> {
  if (!(await isModerator(tx))) throw new ForbiddenError('Only a moderator can do this.');
}
