import type { Thread } from '@keenwell/domain/api/chat';
import type { List } from '@keenwell/domain/api/common';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { ConflictError, ForbiddenError, requireRow } from '../../errors';

/** Idempotent: a user has one thread per listing. */
export async function contactOwner(
  { db, user, now }: UserTransaction,
  listingId: string,
): Promise<{ threadId: string }> {
  const listing = await db
    .selectFrom('listings')
    .select('ownerId')
    .where('id', '=', listingId)
    .executeTakeFirst();
  if (!listing) throw new ForbiddenError('This listing is no longer open.');
  if (listing.ownerId === user.id) throw new ConflictError('own_listing', 'This is your own listing.');
  await db
    .insertInto('threads')
    .values({ listingId, ownerId: listing.ownerId, contactId: user.id, updatedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return requireRow(
    await db
      .selectFrom('threads')
      .select('id as threadId')
      .where('contactId', '=', user.id)
      .where('listingId', '=', listingId)
      .executeTakeFirst(),
  );
}

export async function listThreads({ db, user }: UserTransaction): Promise<List<Thread>> {
  const { rows } = await sql<Thread>`
    select id as thread_id, listing_id, updated_at, array[owner_id, contact_id] as member_ids,
      (select to_json(listing) from (
        select id, owner_id as "ownerId", kind, task_type as "taskType", "from", "to", note, status
        from listings where listings.id = listing_id) listing) as listing,
      app.get_caregiver_name(case when owner_id = ${user.id} then contact_id else owner_id end) as partner_name,
      (select body from messages where thread_id = threads.id and sequence = message_count) as last_message,
      (select count(*) from messages
        where thread_id = threads.id and sender_id <> ${user.id}
          and sequence > coalesce((select sequence from thread_reads where thread_id = threads.id), 0)) as unread_count
    from threads where owner_id = ${user.id} or contact_id = ${user.id}
    order by updated_at desc`.execute(db);
  return { items: rows };
}

export async function markThreadRead(
  { db, user }: UserTransaction,
  threadId: string,
  sequence: number,
): Promise<void> {
  const { messageCount } = requireRow(
    await db.selectFrom('threads').select('messageCount').where('id', '=', threadId).executeTakeFirst(),
  );
  await db
    .insertInto('threadReads')
    .values({ threadId, userId: user.id, sequence: Math.min(sequence, messageCount) })
    .onConflict((conflict) =>
      conflict
        .columns(['threadId', 'userId'])
        .doUpdateSet({ sequence: sql`greatest(thread_reads.sequence, excluded.sequence)` }),
    )
    .execute();
}
