import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from '@keenwell/domain/calendar';
import type { Transaction } from '../../context';
import type { CodePurpose } from '../../database/tables/accounts';
import { ValidationError } from '../../errors';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS = 5;

type CodeResult = 'valid' | 'incorrect' | 'expired';

/** The hash includes `email`, so that a code is valid only for the address that it was sent to. */
function hashCode({ context }: Transaction, email: string, code: string): string {
  return createHmac('sha256', context.settings.JWT_SECRET).update(`code ${email} ${code}`).digest('hex');
}

function lockCredentials({ db }: Transaction, userId: string) {
  return db
    .selectFrom('credentials')
    .select(['email', 'emailConfirmed'])
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns `undefined` for a sign-in code to an unconfirmed address, or a confirmation code to a confirmed one. */
export async function issueVerificationCode(tx: Transaction, userId: string, purpose: CodePurpose) {
  const credentials = await lockCredentials(tx, userId);
  const allowedPurpose = credentials?.emailConfirmed ? 'sign_in' : 'confirm';
  if (!credentials || purpose !== allowedPurpose) return undefined;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    hash: hashCode(tx, credentials.email, code),
    attemptCount: 0,
    expiresAt: addMinutes(tx.now, CODE_LIFETIME_MINUTES),
  };
  await tx.db
    .insertInto('verificationCodes')
    .values({ userId, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(values))
    .execute();
  return { email: credentials.email, code };
}

/** Returns a result instead of throwing, because the attempt count of an incorrect code must be committed. */
export async function consumeVerificationCode(
  tx: Transaction,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Promise<CodeResult> {
  const { db, now } = tx;
  const credentials = await lockCredentials(tx, userId);
  const storedCode = await db
    .updateTable('verificationCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .returning('hash')
    .executeTakeFirst();
  if (!credentials || !storedCode) return 'expired';
  if (storedCode.hash !== hashCode(tx, credentials.email, code)) return 'incorrect';
  await db
    .deleteFrom('verificationCodes')
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .execute();
  return 'valid';
}

export function createCodeError(result: Exclude<CodeResult, 'valid'>): ValidationError {
  return result === 'incorrect'
    ? new ValidationError('code', 'That is not the code in our latest e-mail. Please check it.', 'wrong_code')
    : new ValidationError('code', 'That code no longer works. Ask for a new one.', 'expired_code');
}
