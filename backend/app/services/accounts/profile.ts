import type { ProfileChange, User } from '@keenwell/domain/api/accounts';
import type { Call } from '../../context';
import { invalid } from '../../refusals';
import { isTimeZone } from '../../zones';
import { changeSenior } from '../tracking/changes';

export function readProfile({ db, user }: Call): Promise<User> {
  return db
    .selectFrom('users')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .innerJoin('inviteCodes', (join) =>
      join.onRef('inviteCodes.userId', '=', 'users.id').on('replaced', 'is', false),
    )
    .selectAll('users')
    .select(['birthYear', 'diagnosisStage', 'phone', 'email', 'emailConfirmed', 'code as inviteCode'])
    .where('users.id', '=', user.id)
    .executeTakeFirstOrThrow();
}

export async function changeProfile(call: Call, change: ProfileChange): Promise<User> {
  const { id, role } = call.user;
  if (change.timeZone && !isTimeZone(change.timeZone))
    throw invalid('timeZone', 'Name a time zone, like Europe/Madrid.');
  if (change.birthYear && change.birthYear > Number(call.now.slice(0, 4)))
    throw invalid('birthYear', 'That year has not come yet.');
  if (change.diagnosisStage && role !== 'senior')
    throw invalid('diagnosisStage', 'Only seniors have a diagnosis stage.');
  if (change.org && role !== 'formal') throw invalid('org', 'Only formal caregivers have an organisation.');

  if (role === 'senior') await changeSenior(call, id, () => storeProfile(call, change));
  else await storeProfile(call, change);
  return readProfile(call);
}

async function storeProfile({ db, user }: Call, { displayName, org, timeZone, ...personal }: ProfileChange) {
  const shown = { displayName, org, timeZone };
  const hasValues = (fields: object) => Object.values(fields).some((value) => value !== undefined);
  if (hasValues(shown)) await db.updateTable('users').set(shown).where('id', '=', user.id).execute();
  if (hasValues(personal))
    await db.updateTable('profiles').set(personal).where('userId', '=', user.id).execute();
  return [];
}
