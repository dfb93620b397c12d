import type { List } from '@keenwell/domain/api/common';
import type { PublicProfile, ReceivedInvitation, SentInvitation } from '@keenwell/domain/api/sharing';
import { addMinutes } from '@keenwell/domain/calendar';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { requireRow } from '../../errors';
import { notifyDataChanged } from '../../realtime/notifications';
import { findCodeOwner } from './code-lookup';
import { requireNoActiveLink } from './links';

const LIFETIME_MINUTES = 14 * 24 * 60;

/** Inviting the same senior again renews the existing invitation. The response says nothing about the senior. */
export async function inviteSenior(
  tx: UserTransaction,
  id: string,
  inviteCode: string,
): Promise<SentInvitation> {
  const senior = await findCodeOwner(tx, inviteCode);
  await requireNoActiveLink(tx, senior.id, tx.user.id);
  const expiresAt = addMinutes(tx.now, LIFETIME_MINUTES);
  const invitation = await tx.db
    .insertInto('invitations')
    .values({ id, seniorId: senior.id, caregiverId: tx.user.id, expiresAt })
    .onConflict((conflict) => conflict.columns(['seniorId', 'caregiverId']).doUpdateSet({ expiresAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await notifyDataChanged(tx, senior.id, 'links');
  return { id: invitation.id, status: 'pending', expiresAt };
}

export async function listInvitations({ db, now }: UserTransaction): Promise<List<ReceivedInvitation>> {
  const { rows } = await sql<PublicProfile & Pick<ReceivedInvitation, 'id' | 'expiresAt' | 'inviteCode'>>`
    select * from app.list_received_invitations() where expires_at > ${now} order by expires_at`.execute(db);
  return {
    items: rows.map(({ id, expiresAt, inviteCode, ...caregiver }) => ({
      id,
      status: 'pending',
      expiresAt,
      inviteCode,
      caregiver,
    })),
  };
}

export async function declineInvitation({ db }: UserTransaction, id: string): Promise<void> {
  requireRow(await db.deleteFrom('invitations').where('id', '=', id).returning('id').executeTakeFirst());
}
