import type { PublicProfile } from '@keenwell/domain/api/sharing';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';
import { ValidationError } from '../../errors';
import { enforceAttemptLimit } from '../accounts/attempts';

type CodeOwner = PublicProfile & { id: string; replaced: boolean };

/** A senior may look up only a caregiver's code, and a caregiver only a senior's. */
export async function findCodeOwner(
  { db, context, user }: UserTransaction,
  inviteCode: string,
): Promise<CodeOwner> {
  const [owner] = (await sql<CodeOwner>`select * from app.find_code_owner(${inviteCode})`.execute(db)).rows;
  await enforceAttemptLimit(context, { userId: user.id, kind: 'invite_code', countsTowardsLimit: !owner });
  if (!owner)
    throw new ValidationError(
      'inviteCode',
      'Nobody has this code. Please check each letter.',
      'unknown_code',
    );
  if (owner.id === user.id)
    throw new ValidationError(
      'inviteCode',
      'This is your own code. Ask the other person for theirs.',
      'own_code',
    );
  if (owner.replaced)
    throw new ValidationError(
      'inviteCode',
      'This code has been replaced. Ask for the new one.',
      'replaced_code',
    );
  if (user.role === 'senior' && owner.role === 'senior')
    throw new ValidationError('inviteCode', 'This is not the code of a caregiver.', 'wrong_role');
  if (user.role !== 'senior' && owner.role !== 'senior')
    throw new ValidationError('inviteCode', 'This is the code of another caregiver.', 'wrong_role');
  return owner;
}
