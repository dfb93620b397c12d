import type { Cursor, List } from '@keenwell/domain/api/common';
import type { ModerationQuery, Post, PostQuery } from '@keenwell/domain/api/community';
import { type RawBuilder, sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { buildPage, isBeforeCursor } from '../../database/pagination';
import { requireRow } from '../../errors';
import { signMedia } from '../media/links';
import { AUTHOR_NAME, isModerator, requireModerator } from './authors';

const PAGE_SIZE = 20;

export function listPosts(tx: UserTransaction, { kind, cursor }: PostQuery): Promise<List<Post>> {
  return queryPosts(tx, kind ? sql`not hidden and kind = ${kind}` : sql`not hidden`, cursor);
}

export async function listHiddenPosts(
  tx: UserTransaction,
  { state, cursor }: ModerationQuery,
): Promise<List<Post>> {
  await requireModerator(tx);
  return queryPosts(tx, sql`hidden and needs_review = ${state === 'pending'}`, cursor);
}

/** A hidden post is returned only to moderators, and to its author without its media. */
export async function getPost(tx: UserTransaction, id: string): Promise<Post> {
  return requireRow((await queryPosts(tx, sql`id = ${id}`)).items[0]);
}

async function queryPosts(
  tx: UserTransaction,
  condition: RawBuilder<boolean>,
  cursor?: Cursor,
): Promise<List<Post>> {
  const rows = await tx.db
    .selectFrom('posts')
    .select([
      'id',
      'authorId',
      'kind',
      'title',
      'body',
      'hidden',
      'reportCount',
      'createdAt',
      AUTHOR_NAME,
      sql<boolean>`exists (select from post_reports where post_id = posts.id)`.as('reportedByMe'),
      sql<number>`(select count(*) from comments where post_id = posts.id)`.as('commentCount'),
      sql<{ id: string; contentType: string }[]>`array(
        select json_build_object('id', id, 'contentType', content_type) from media
        where post_id = posts.id order by sort_index)`.as('files'),
    ])
    .where(condition)
    .where(isBeforeCursor(cursor, 'createdAt', 'id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();

  const canSeeHiddenMedia = rows.some(({ hidden }) => hidden) && (await isModerator(tx));
  const posts = rows.map(({ files, ...post }) => {
    const media =
      post.hidden && !canSeeHiddenMedia
        ? []
        : files.map((file) => signMedia(tx, file, post.hidden ? 'hidden' : 'visible'));
    return { ...post, media, mediaUrls: media.map(({ url }) => url) };
  });
  return buildPage(posts, PAGE_SIZE, ({ createdAt }) => createdAt);
}
