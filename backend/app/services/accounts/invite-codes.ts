import { randomInt } from 'node:crypto';
import type { User } from '@keenwell/domain/api/accounts';
import type { Transaction, UserTransaction } from '../../context';
import { getProfile } from './profile';

/** Excludes characters that are easily confused: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V. */
const ALPHABET = 'ACDEFGHJKMNPRTWXY34679';
const CODE_LENGTH = 8;

export async function issueInviteCode(tx: Transaction, userId: string): Promise<void> {
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join(
    '',
  );
  const inserted = await tx.db
    .insertInto('inviteCodes')
    .values({ code, userId })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  if (!inserted) await issueInviteCode(tx, userId);
}

export async function replaceInviteCode(tx: UserTransaction): Promise<User> {
  // The row lock serializes concurrent replacements.
  await tx.db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', tx.user.id)
    .forNoKeyUpdate()
    .execute();
  await tx.db
    .updateTable('inviteCodes')
    .set({ replaced: true })
    .where('userId', '=', tx.user.id)
    .where('replaced', 'is', false)
    .execute();
  await issueInviteCode(tx, tx.user.id);
  return getProfile(tx);
}
