import type { NoteInput } from '@keenwell/domain/api/caseload';
import type { EventPayload, TimelineEvent } from '@keenwell/domain/api/timeline';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { lockSenior } from './lock';
import { refreshStatus } from './status';
import { selectEvents } from './timeline';

// The table's policies allow only a note's author to update or delete it.

export async function saveNote(
  tx: UserTransaction,
  id: string,
  { seniorId, body }: NoteInput,
): Promise<TimelineEvent> {
  const senior = await lockSenior(tx, seniorId);
  const payload = JSON.stringify({ kind: 'note', body } satisfies EventPayload);
  await tx.db
    .insertInto('events')
    .values({ id, seniorId, actorId: tx.user.id, occurredAt: tx.now, payload })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ payload }))
    .execute();
  await refreshStatus(tx, senior);
  return requireRow(
    await selectEvents(tx)
      .where('events.id', '=', id)
      .where('events.seniorId', '=', seniorId)
      .executeTakeFirst(),
  );
}

export async function deleteNote(tx: UserTransaction, id: string): Promise<void> {
  const { seniorId } = requireRow(
    await tx.db.deleteFrom('events').where('id', '=', id).returning('seniorId').executeTakeFirst(),
  );
  await refreshStatus(tx, await lockSenior(tx, seniorId));
}
