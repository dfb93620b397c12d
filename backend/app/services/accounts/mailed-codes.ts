import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from '@keenwell/domain/calendar';
import type { Work } from '../../context';
import type { CodePurpose } from '../../database/tables/accounts';

export const CODE_MINUTES = 15;
const MOST_TRIES = 5;

/** The address is part of the hash, so a code counts only for the address that it was sent to. */
const hashOf = ({ context }: Work, email: string, code: string) =>
  createHmac('sha256', context.settings.JWT_SECRET).update(`code ${email} ${code}`).digest('hex');

const addressOf = ({ db }: Work, userId: string) =>
  db
    .selectFrom('credentials')
    .select(['email', 'emailConfirmed'])
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();

/** An unconfirmed address gets its confirmation code and no other; a confirmed one gets sign-in codes. */
export async function issueCode(work: Work, userId: string, purpose: CodePurpose) {
  const address = await addressOf(work, userId);
  if (address?.emailConfirmed !== (purpose === 'sign_in')) return undefined;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: hashOf(work, address.email, code),
    tries: 0,
    expiresAt: addMinutes(work.now, CODE_MINUTES),
  };
  await work.db
    .insertInto('mailedCodes')
    .values({ userId, purpose, ...fresh })
    .onConflict((older) => older.columns(['userId', 'purpose']).doUpdateSet(fresh))
    .execute();
  return { email: address.email, code };
}

/** Gives a verdict rather than throwing, because a wrong try must be committed to count. */
export async function spendCode(
  work: Work,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Promise<'right' | 'wrong' | 'expired'> {
  const { db, now } = work;
  const address = await addressOf(work, userId);
  const live = await db
    .updateTable('mailedCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .where('tries', '<', MOST_TRIES)
    .returning('hash')
    .executeTakeFirst();
  if (!address || !live) return 'expired';
  if (live.hash !== hashOf(work, address.email, code)) return 'wrong';
  await db.deleteFrom('mailedCodes').where('userId', '=', userId).where('purpose', '=', purpose).execute();
  return 'right';
}
