import type { Assignment, Grant, GrantInput } from '@keenwell/domain/api/sharing';
import { SCOPES } from '@keenwell/domain/enums';
import { getReportDueDate } from '@keenwell/domain/tracking/triage';
import type { Transaction, UserTransaction } from '../../context';
import type { Link, LinkKind } from '../../database/tables/sharing';
import { ConflictError, requireRow, ValidationError } from '../../errors';
import { notifyDataChanged, notifyUsers } from '../../realtime/notifications';
import { type LockedSenior, lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';
import { findCodeOwner } from './code-lookup';

const REQUIRED_ROLES = {
  assignment: { role: 'formal', errorMessage: 'This is not the code of a professional caregiver.' },
  grant: { role: 'informal', errorMessage: 'This is not the code of a family member or friend.' },
} as const;

export async function saveAssignment(
  tx: UserTransaction,
  id: string,
  inviteCode: string,
): Promise<Assignment> {
  const senior = await lockSenior(tx, tx.user.id);
  const existing = await findLink(tx, 'assignment', id);
  if (existing) return toAssignment(existing);
  const link = await createLink(tx, senior, { id, kind: 'assignment' }, { inviteCode, scopes: [...SCOPES] });
  await refreshStatus(tx, senior, { kind: 'assigned' });
  return toAssignment(link);
}

export async function saveGrant(tx: UserTransaction, id: string, input: GrantInput): Promise<Grant> {
  const senior = await lockSenior(tx, tx.user.id);
  const existing = await findLink(tx, 'grant', id);
  if (!existing) return toGrant(await createLink(tx, senior, { id, kind: 'grant' }, input));
  if (existing.endedAt) return toGrant(existing);
  await tx.db.updateTable('links').set({ scopes: input.scopes }).where('id', '=', id).execute();
  await notifyAccessChanged(tx, existing);
  return toGrant({ ...existing, scopes: input.scopes });
}

export async function endAssignment(tx: UserTransaction, id: string): Promise<Assignment> {
  const link = requireRow(await findLink(tx, 'assignment', id));
  // The event is written first, because a caregiver loses write access to the timeline when the link ends.
  if (!link.endedAt) await refreshStatus(tx, await lockSenior(tx, link.seniorId), { kind: 'unassigned' });
  return toAssignment(await endLink(tx, link));
}

export async function endGrant(tx: UserTransaction, id: string): Promise<Grant> {
  return toGrant(await endLink(tx, requireRow(await findLink(tx, 'grant', id))));
}

export async function requireNoActiveLink(
  { db }: UserTransaction,
  seniorId: string,
  caregiverId: string,
): Promise<void> {
  const activeLink = await db
    .selectFrom('links')
    .select('id')
    .where('seniorId', '=', seniorId)
    .where('caregiverId', '=', caregiverId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (activeLink)
    throw new ConflictError('already_linked', 'You are already linked with this person.', 'inviteCode');
}

export async function notifyAccessChanged(
  tx: Transaction,
  { seniorId, caregiverId }: Pick<Link, 'seniorId' | 'caregiverId'>,
): Promise<void> {
  await notifyUsers(tx, [caregiverId], { type: 'access:changed', data: { seniorId } });
  await notifyDataChanged(tx, seniorId, 'links');
}

async function createLink(
  tx: UserTransaction,
  senior: LockedSenior,
  { id, kind }: Pick<Link, 'id' | 'kind'>,
  { inviteCode, scopes }: GrantInput,
): Promise<Link> {
  if (!inviteCode) throw new ValidationError('inviteCode', "Enter the caregiver's code.");
  const caregiver = await findCodeOwner(tx, inviteCode);
  if (caregiver.role !== REQUIRED_ROLES[kind].role)
    throw new ValidationError('inviteCode', REQUIRED_ROLES[kind].errorMessage, 'wrong_role');
  await requireNoActiveLink(tx, senior.id, caregiver.id);

  const reportDueOn = kind === 'assignment' ? getReportDueDate(senior.today) : null;
  const link = {
    id,
    kind,
    seniorId: senior.id,
    caregiverId: caregiver.id,
    scopes,
    reportDueOn,
    createdAt: tx.now,
    endedAt: null,
  };
  await tx.db.insertInto('links').values(link).execute();
  await tx.db
    .deleteFrom('invitations')
    .where('seniorId', '=', senior.id)
    .where('caregiverId', '=', caregiver.id)
    .execute();
  await notifyAccessChanged(tx, link);
  return link;
}

async function endLink(tx: UserTransaction, link: Link): Promise<Link> {
  if (link.endedAt) return link;
  await tx.db.updateTable('links').set({ endedAt: tx.now }).where('id', '=', link.id).execute();
  await notifyAccessChanged(tx, link);
  return { ...link, endedAt: tx.now };
}

function findLink({ db }: UserTransaction, kind: LinkKind, id: string): Promise<Link | undefined> {
  return db.selectFrom('links').selectAll().where('id', '=', id).where('kind', '=', kind).executeTakeFirst();
}

function toAssignment(link: Link): Assignment {
  return { ...link, formalId: link.caregiverId, active: !link.endedAt };
}

function toGrant(link: Link): Grant {
  return { ...link, status: link.endedAt ? 'revoked' : 'active', revokedAt: link.endedAt };
}
