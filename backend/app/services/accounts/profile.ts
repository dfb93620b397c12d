import type { ProfileChange, User } from '@keenwell/domain/api/accounts';
import type { UserTransaction } from '../../context';
import { ValidationError } from '../../errors';
import { isTimeZone } from '../../time-zones';
import { lockSenior } from '../tracking/lock';
import { refreshStatus } from '../tracking/status';

export function getProfile({ db, user }: UserTransaction): Promise<User> {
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

export async function updateProfile(tx: UserTransaction, changes: ProfileChange): Promise<User> {
  const { db, user } = tx;
  validateProfileChange(tx, changes);
  const { displayName, org, timeZone, ...profileFields } = changes;
  const userFields = { displayName, org, timeZone };
  if (hasDefinedValue(userFields))
    await db.updateTable('users').set(userFields).where('id', '=', user.id).execute();
  if (hasDefinedValue(profileFields))
    await db.updateTable('profiles').set(profileFields).where('userId', '=', user.id).execute();
  if (user.role === 'senior') await refreshStatus(tx, await lockSenior(tx, user.id));
  return getProfile(tx);
}

function validateProfileChange(
  { user, now }: UserTransaction,
  { timeZone, birthYear, diagnosisStage, org }: ProfileChange,
): void {
  if (timeZone && !isTimeZone(timeZone))
    throw new ValidationError('timeZone', 'Name a time zone, like Europe/Madrid.');
  if (birthYear && birthYear > Number(now.slice(0, 4)))
    throw new ValidationError('birthYear', 'That year has not come yet.');
  if (diagnosisStage && user.role !== 'senior')
    throw new ValidationError('diagnosisStage', 'Only seniors have a diagnosis stage.');
  if (org && user.role !== 'formal')
    throw new ValidationError('org', 'Only formal caregivers have an organisation.');
}

function hasDefinedValue(fields: object): boolean {
  return Object.values(fields).some((value) => value !== undefined);
}
