import { randomInt } from 'node:crypto';
import type { Work } from '../../context';

/** Without the look-alikes 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V. */
const ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export async function issueInviteCode(work: Work, userId: string): Promise<string> {
  const code = Array.from({ length: 8 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
  const issued = await work.db
    .insertInto('inviteCodes')
    .values({ code, userId })
    .onConflict((taken) => taken.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return issued?.code ?? issueInviteCode(work, userId);
}
