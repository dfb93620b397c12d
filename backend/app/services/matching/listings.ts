import type { List } from '@keenwell/domain/api/common';
import type { ListingInput, OwnListing } from '@keenwell/domain/api/matching';
import type { ListingStatus } from '@keenwell/domain/enums';
import { roundPosition } from '@keenwell/domain/matching/distance';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { notifyUsers } from '../../realtime/notifications';

/** Without `input.status`, a new listing is open and an existing one keeps its status. */
export function saveListing(
  { db, user, now }: UserTransaction,
  id: string,
  input: ListingInput,
): Promise<OwnListing> {
  const values = { ...input, ...roundPosition(input) };
  return db
    .insertInto('listings')
    .values({ ...values, id, ownerId: user.id, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function listOwnListings({ db, user }: UserTransaction): Promise<List<OwnListing>> {
  return {
    items: await db
      .selectFrom('listings')
      .selectAll()
      .where('ownerId', '=', user.id)
      .orderBy('createdAt', 'desc')
      .execute(),
  };
}

export async function setListingStatus(
  tx: UserTransaction,
  id: string,
  status: ListingStatus,
): Promise<OwnListing> {
  const listing = requireRow(
    await tx.db
      .updateTable('listings')
      .set({ status })
      .where('id', '=', id)
      .where('ownerId', '=', tx.user.id)
      .returningAll()
      .executeTakeFirst(),
  );
  const threads = await tx.db
    .selectFrom('threads')
    .select('contactId')
    .where('ownerId', '=', tx.user.id)
    .where('listingId', '=', id)
    .execute();
  await notifyUsers(
    tx,
    threads.map(({ contactId }) => contactId),
    { type: 'listing:changed', data: { id } },
  );
  return listing;
}
