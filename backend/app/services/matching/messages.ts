import type { Message, MessageInput, MessageQuery } from '@keenwell/domain/api/chat';
import type { List } from '@keenwell/domain/api/common';
import type { UserTransaction } from '../../context';
import { ForbiddenError, requireRow, ValidationError } from '../../errors';
import { notifyUsers } from '../../realtime/notifications';

const PAGE_SIZE = 500;

export function findMessage({ db }: UserTransaction, id: string): Promise<Message | undefined> {
  return db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
}

/** A repeated message is stored once, and echoed again to its sender only. */
export async function sendMessage(tx: UserTransaction, input: MessageInput): Promise<void> {
  const { db, user, now } = tx;
  const notification = { type: 'message:new', data: { id: input.id } } as const;
  const thread = requireRow(
    await db
      .selectFrom('threads')
      .selectAll()
      .where('id', '=', input.threadId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  const existing = await findMessage(tx, input.id);
  if (existing && existing.senderId !== user.id) throw new ForbiddenError();
  if (existing) return notifyUsers(tx, [user.id], notification);

  const sequence = thread.messageCount + 1;
  await db
    .updateTable('threads')
    .set({ messageCount: sequence, updatedAt: now })
    .where('id', '=', thread.id)
    .execute();
  await db
    .insertInto('messages')
    .values({ ...input, sequence, senderId: user.id, sentAt: now })
    .execute();
  await notifyUsers(tx, [thread.ownerId, thread.contactId], notification);
}

export async function listMessages(
  tx: UserTransaction,
  threadId: string,
  query: MessageQuery,
): Promise<List<Message>> {
  requireRow(await tx.db.selectFrom('threads').select('id').where('id', '=', threadId).executeTakeFirst());
  const afterId = query.cursor ?? query.after;
  const lastKnown = afterId ? await findMessage(tx, afterId) : undefined;
  if (afterId && lastKnown?.threadId !== threadId)
    throw new ValidationError('after', '`after` is not the id of a message in this thread.');

  const rows = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('sequence', '>', lastKnown?.sequence ?? 0)
    .orderBy('sequence')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}
