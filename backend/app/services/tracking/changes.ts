import type { Happening } from '@keenwell/domain/api/timeline';
import type { Work } from '../../context';
import { notify, toFormalCaregivers } from '../../realtime/notify';
import { forbidden } from '../../refusals';
import { dateAt } from '../../zones';
import type { Senior } from '../sharing/access';

/** What a write did: the events for the timeline, which may be none, or that it changed nothing at all. */
export type Outcome = Happening[] | 'unchanged';

export async function startTracking({ db }: Work, seniorId: string): Promise<void> {
  await db.insertInto('seniorStatus').values({ seniorId }).execute();
}

/**
 * The one road for every write about a senior: lock their status row, write, keep the timeline, and tell their
 * formal caregivers. It refuses anyone but the senior, a formal caregiver of theirs or a job.
 */
export async function changeSenior(
  work: Work,
  seniorId: string,
  write: (senior: Senior) => Promise<Outcome>,
): Promise<void> {
  const { db, now, user } = work;
  const locked = await db
    .selectFrom('seniorStatus')
    .innerJoin('users', 'users.id', 'seniorStatus.seniorId')
    .select(['id', 'displayName', 'timeZone', 'createdAt'])
    .where('seniorId', '=', seniorId)
    .forUpdate('seniorStatus')
    .executeTakeFirst();
  if (!locked) throw forbidden();

  const outcome = await write({ ...locked, today: dateAt(now, locked.timeZone) });
  if (outcome === 'unchanged') return;

  const actorId = user?.role === 'formal' ? user.id : null;
  for (const what of outcome) {
    await db
      .insertInto('events')
      .values({ seniorId, actorId, at: now, what: JSON.stringify(what) })
      .execute();
  }
  await db
    .updateTable('seniorStatus')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('seniorId', '=', seniorId)
    .execute();
  await notify(work, toFormalCaregivers(seniorId), { type: 'status:changed', data: { id: seniorId } });
}
