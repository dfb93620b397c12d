import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Media, MediaLinkQuery } from '@keenwell/domain/api/community';
import type { Context, Transaction } from '../../context';
import { ForbiddenError, requireRow } from '../../errors';

const HOUR_SECONDS = 3600;

function computeSignature(
  { settings }: Context,
  id: string,
  { scope, expires }: Omit<MediaLinkQuery, 'signature'>,
): Buffer {
  return createHmac('sha256', settings.JWT_SECRET).update(`media ${id} ${scope} ${expires}`).digest();
}

/** A link with the scope `visible` stops working when its post is hidden. Only moderators get the scope `hidden`. */
export function signMedia(
  { context, now }: Transaction,
  { id, contentType }: { id: string; contentType: string },
  scope: MediaLinkQuery['scope'],
): Media {
  // Aligned to the hour, so that refetching a post returns the same URL and image caches stay effective.
  const expires = (Math.floor(Date.parse(now) / 1000 / HOUR_SECONDS) + 2) * HOUR_SECONDS;
  const signature = computeSignature(context, id, { scope, expires }).toString('hex');
  return {
    id,
    kind: contentType.startsWith('video/') ? 'video' : 'image',
    url: `${context.settings.PUBLIC_URL}/media/${id}?expires=${expires}&scope=${scope}&signature=${signature}`,
  };
}

/** Uses the system pool, because the signature authorizes the request instead of a user. */
export async function resolveMediaLink(context: Context, id: string, link: MediaLinkQuery): Promise<string> {
  const expected = computeSignature(context, id, link);
  const actual = Buffer.from(link.signature, 'hex');
  const isSignatureValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isSignatureValid || link.expires * 1000 < Date.parse(context.getNow()))
    throw new ForbiddenError('This link has expired.');

  const { fileName, hidden } = requireRow(
    await context.database.system
      .selectFrom('media')
      .leftJoin('posts', 'posts.id', 'media.postId')
      .select(['fileName', 'hidden'])
      .where('media.id', '=', id)
      .executeTakeFirst(),
  );
  if (hidden && link.scope !== 'hidden') throw new ForbiddenError();
  return fileName;
}
