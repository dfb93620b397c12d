import type { List } from '@keenwell/domain/api/common';
import type { LinkedCaregiver, SharedSenior } from '@keenwell/domain/api/sharing';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';

export async function listLinkedCaregivers({ db, user }: UserTransaction): Promise<List<LinkedCaregiver>> {
  const items = await db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.caregiverId')
    .select(['links.id', 'links.scopes', 'links.createdAt', 'displayName', 'role', 'org'])
    .where('seniorId', '=', user.id)
    .where('endedAt', 'is', null)
    .orderBy('links.createdAt')
    .execute();
  return { items };
}

export async function listSharedSeniors({ db }: UserTransaction): Promise<List<SharedSenior>> {
  const { rows } =
    await sql<SharedSenior>`select * from app.list_shared_seniors() order by display_name`.execute(db);
  return { items: rows };
}

/** The table's policy rejects a `grantId` that is active or belongs to another user. */
export async function dismissGrant({ db }: UserTransaction, grantId: string): Promise<void> {
  await db
    .insertInto('dismissedGrants')
    .values({ linkId: grantId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
