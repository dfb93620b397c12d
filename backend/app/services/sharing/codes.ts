import type { CodeOwner } from '@keenwell/domain/api/sharing';
import { sql } from 'kysely';
import type { Call } from '../../context';
import { invalid } from '../../refusals';
import { limitAttempts } from '../accounts/attempts';

type Owner = CodeOwner & { id: string; replaced: boolean };

export async function findCodeOwner({ db, context, user }: Call, inviteCode: string): Promise<Owner> {
  const [owner] = (await sql<Owner>`select * from app.code_owner(${inviteCode})`.execute(db)).rows;
  await limitAttempts(context, user.id, 'invite_code', !owner);
  if (!owner) throw invalid('inviteCode', 'Nobody has this code. Please check each letter.', 'unknown_code');
  if (owner.id === user.id)
    throw invalid('inviteCode', 'This is your own code. Ask the other person for theirs.', 'own_code');
  if (owner.replaced)
    throw invalid('inviteCode', 'This code has been replaced. Ask for the new one.', 'replaced_code');
  return owner;
}
