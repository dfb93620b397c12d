import { addMinutes } from '@keenwell/domain/calendar';
import type { Context, Transaction } from '../../context';

const UNATTACHED_LIFETIME_MINUTES = 24 * 60;
export const PARTIAL_UPLOAD_SUFFIX = '.upload';

/** Deletes uploads that were never attached to a post, and partial uploads that a crash left behind. */
export async function deleteUnattachedMedia({
  database: { system: db },
  gateways: { mediaStore },
  getNow,
}: Context): Promise<void> {
  const cutoff = addMinutes(getNow(), -UNATTACHED_LIFETIME_MINUTES);
  await db.deleteFrom('media').where('postId', 'is', null).where('createdAt', '<', cutoff).execute();
  for await (const fileName of mediaStore.listFilesOlderThan(cutoff)) {
    if (fileName.endsWith(PARTIAL_UPLOAD_SUFFIX)) await mediaStore.deleteFile(fileName);
  }
}

/** Keeps the media of guidelines and tutorials, which outlive their author's account. */
export async function deleteUserMedia({ db }: Transaction, userId: string): Promise<void> {
  const experienceIds = db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', userId)
    .where('kind', '=', 'experience');
  await db
    .deleteFrom('media')
    .where('ownerId', '=', userId)
    .where((eb) => eb('postId', 'is', null).or('postId', 'in', experienceIds))
    .execute();
}
