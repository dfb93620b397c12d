import type { Assignment, Grant, GrantInput } from '@keenwell/domain/api/sharing';
import { SCOPES } from '@keenwell/domain/vocabulary';
import type { Call } from '../../context';
import type { Link, LinkKind } from '../../database/tables/sharing';
import { notify, notifyTopic, toUsers } from '../../realtime/notify';
import { conflict, forbidden, invalid } from '../../refusals';
import { changeSenior } from '../tracking/changes';
import { findCodeOwner } from './codes';

const CAREGIVER = {
  assignment: { role: 'formal', otherwise: 'This is not the code of a professional caregiver.' },
  grant: { role: 'informal', otherwise: 'This is not the code of a family member or friend.' },
} as const;

export async function saveAssignment(call: Call, id: string, inviteCode: string): Promise<Assignment> {
  return toAssignment(await saveLink(call, 'assignment', id, { inviteCode, scopes: [...SCOPES] }));
}

export async function saveGrant(call: Call, id: string, input: GrantInput): Promise<Grant> {
  return toGrant(await saveLink(call, 'grant', id, input));
}

export const endAssignment = async (call: Call, id: string) =>
  toAssignment(await endLink(call, 'assignment', id));
export const endGrant = async (call: Call, id: string) => toGrant(await endLink(call, 'grant', id));

async function saveLink(call: Call, kind: LinkKind, id: string, input: GrantInput): Promise<Link> {
  await changeSenior(call, call.user.id, async () => {
    const known = await findLink(call, kind, id);
    if (!known) {
      await announce(call, await openLink(call, kind, id, input));
      return kind === 'assignment' ? [{ kind: 'assigned' }] : 'unchanged';
    }
    if (!known.endedAt && known.scopes.join() !== input.scopes.join()) {
      await call.db.updateTable('links').set({ scopes: input.scopes }).where('id', '=', id).execute();
      await announce(call, known);
    }
    return 'unchanged';
  });
  return requireLink(call, kind, id);
}

async function openLink(
  call: Call,
  kind: LinkKind,
  id: string,
  { inviteCode, scopes }: GrantInput,
): Promise<Link> {
  if (!inviteCode) throw invalid('inviteCode', "Enter the caregiver's code.");
  const caregiver = await findCodeOwner(call, inviteCode);
  if (caregiver.role !== CAREGIVER[kind].role)
    throw invalid('inviteCode', CAREGIVER[kind].otherwise, 'wrong_role');

  const live = await call.db
    .selectFrom('links')
    .select('id')
    .where('seniorId', '=', call.user.id)
    .where('caregiverId', '=', caregiver.id)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (live) throw conflict('already_linked', 'You already share with this person.', 'inviteCode');

  // The id can only be taken by a link between other people.
  return call.db
    .insertInto('links')
    .values({ id, kind, seniorId: call.user.id, caregiverId: caregiver.id, scopes, createdAt: call.now })
    .onConflict((taken) => taken.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => forbidden());
}

async function endLink(call: Call, kind: LinkKind, id: string): Promise<Link> {
  const link = await requireLink(call, kind, id);
  if (link.endedAt) return link;
  // The timeline is written first, while a caregiver who is leaving may still write to it.
  if (kind === 'assignment')
    await changeSenior(call, link.seniorId, () => Promise.resolve([{ kind: 'unassigned' }]));
  await call.db.updateTable('links').set({ endedAt: call.now }).where('id', '=', id).execute();
  await announce(call, link);
  return { ...link, endedAt: call.now };
}

const findLink = ({ db }: Call, kind: LinkKind, id: string) =>
  db.selectFrom('links').selectAll().where('id', '=', id).where('kind', '=', kind).executeTakeFirst();

async function requireLink(call: Call, kind: LinkKind, id: string): Promise<Link> {
  const link = await findLink(call, kind, id);
  if (!link) throw forbidden();
  return link;
}

async function announce(call: Call, { seniorId, caregiverId }: Link): Promise<void> {
  await notify(call, toUsers(caregiverId), { type: 'access:changed', data: { seniorId } });
  await notifyTopic(call, seniorId, 'links');
}

const toAssignment = (link: Link): Assignment => ({
  ...link,
  formalId: link.caregiverId,
  active: !link.endedAt,
});
const toGrant = (link: Link): Grant => ({
  ...link,
  status: link.endedAt ? 'revoked' : 'active',
  revokedAt: link.endedAt,
});
