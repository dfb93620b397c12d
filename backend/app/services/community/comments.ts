import type { Cursor, List } from '@keenwell/domain/api/common';
import type { Comment, CommentInput } from '@keenwell/domain/api/community';
import type { UserTransaction } from '../../context';
import { buildPage, isBeforeCursor } from '../../database/pagination';
import { requireRow } from '../../errors';
import { AUTHOR_NAME } from './authors';

const PAGE_SIZE = 30;

function selectComments({ db }: UserTransaction) {
  return db.selectFrom('comments').selectAll().select(AUTHOR_NAME);
}

export async function listComments(
  tx: UserTransaction,
  postId: string,
  cursor: Cursor | undefined,
): Promise<List<Comment>> {
  requireRow(await tx.db.selectFrom('posts').select('id').where('id', '=', postId).executeTakeFirst());
  const rows = await selectComments(tx)
    .where('postId', '=', postId)
    .where(isBeforeCursor(cursor, 'createdAt', 'id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, PAGE_SIZE, ({ createdAt }) => createdAt);
}

/** A stored comment is immutable. */
export async function saveComment(tx: UserTransaction, id: string, input: CommentInput): Promise<Comment> {
  await tx.db
    .insertInto('comments')
    .values({ ...input, id, authorId: tx.user.id, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return requireRow(
    await selectComments(tx).where('id', '=', id).where('authorId', '=', tx.user.id).executeTakeFirst(),
  );
}

export async function deleteComment({ db }: UserTransaction, id: string): Promise<void> {
  requireRow(await db.deleteFrom('comments').where('id', '=', id).returning('id').executeTakeFirst());
}
