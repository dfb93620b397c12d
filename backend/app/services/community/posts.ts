import { parseMediaId, type Post, type PostInput } from '@keenwell/domain/api/community';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { requireRow, ValidationError } from '../../errors';
import { requireModerator } from './authors';
import { getPost } from './feed';

/** The table's policies decide who may edit or delete a post. Its kind never changes. */
export async function savePost(
  tx: UserTransaction,
  id: string,
  { kind, title, body, mediaUrls }: PostInput,
): Promise<Post> {
  if (kind !== 'experience') await requireModerator(tx);
  await tx.db
    .insertInto('posts')
    .values({ id, kind, title, body, authorId: tx.user.id, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ title, body }))
    .execute();
  await attachMedia(tx, id, mediaUrls.map(parseMediaId));
  return getPost(tx, id);
}

async function attachMedia({ db }: UserTransaction, postId: string, mediaIds: string[]): Promise<void> {
  await db
    .deleteFrom('media')
    .where('postId', '=', postId)
    .where(sql<boolean>`id <> all (${mediaIds}::uuid[])`)
    .execute();
  for (const [sortIndex, mediaId] of mediaIds.entries()) {
    const attached = await db
      .updateTable('media')
      .set({ postId, sortIndex })
      .where('id', '=', mediaId)
      .where((eb) => eb('postId', 'is', null).or('postId', '=', postId))
      .returning('id')
      .executeTakeFirst();
    if (!attached)
      throw new ValidationError(
        `mediaUrls.${sortIndex}`,
        'One of the files is no longer on the server. Remove it and add it again.',
      );
  }
}

export async function deletePost({ db }: UserTransaction, id: string): Promise<void> {
  requireRow(await db.deleteFrom('posts').where('id', '=', id).returning('id').executeTakeFirst());
}

/** A trigger counts the report and hides the post at the third. A user's repeated report inserts nothing. */
export async function reportPost({ db, user }: UserTransaction, postId: string): Promise<void> {
  await db
    .insertInto('postReports')
    .values({ postId, reporterId: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function moderatePost(tx: UserTransaction, id: string, hidden: boolean): Promise<Post> {
  await requireModerator(tx);
  await sql`select app.moderate_post(${id}, ${hidden})`.execute(tx.db);
  return getPost(tx, id);
}
