import type { Pause, PauseInput } from '@keenwell/domain/api/caseload';
import { addDays } from '@keenwell/domain/calendar';
import type { UserTransaction } from '../../context';
import { ForbiddenError, requireRow } from '../../errors';
import { lockSenior } from './lock';
import { refreshStatus } from './status';

export function listPauses({ db }: UserTransaction, seniorId: string): Promise<Pause[]> {
  return db
    .selectFrom('pauses')
    .select(['id', 'reason', 'from', 'to'])
    .where('seniorId', '=', seniorId)
    .orderBy('from')
    .execute();
}

function findPause({ db }: UserTransaction, id: string) {
  return db.selectFrom('pauses').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function savePause(
  tx: UserTransaction,
  id: string,
  { seniorId, ...pause }: PauseInput,
): Promise<Pause> {
  const senior = await lockSenior(tx, seniorId);
  const existing = await findPause(tx, id);
  if (existing && existing.seniorId !== seniorId) throw new ForbiddenError();
  if (existing?.reason === pause.reason && existing.from === pause.from && existing.to === pause.to)
    return existing;

  await tx.db
    .insertInto('pauses')
    .values({ id, seniorId, ...pause })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(pause))
    .execute();
  await refreshStatus(tx, senior, { kind: 'paused', ...pause });
  return { id, ...pause };
}

/** Ends the pause yesterday, so that its past days stay excluded. A pause without past days is deleted. */
export async function endPause(tx: UserTransaction, id: string): Promise<void> {
  const pause = requireRow(await findPause(tx, id));
  const senior = await lockSenior(tx, pause.seniorId);
  if (pause.to < senior.today) return;
  if (pause.from >= senior.today) await tx.db.deleteFrom('pauses').where('id', '=', id).execute();
  else
    await tx.db
      .updateTable('pauses')
      .set({ to: addDays(senior.today, -1) })
      .where('id', '=', id)
      .execute();
  await refreshStatus(tx, senior, { kind: 'resumed' });
}
