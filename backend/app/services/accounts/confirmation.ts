import type { User } from '@keenwell/domain/api/accounts';
import { asSystem, type Call, type Work } from '../../context';
import { enqueue } from '../../jobs/job';
import mailCode from '../../jobs/tasks/mail-code';
import { invalid } from '../../refusals';
import { limitAttempts } from './attempts';
import { spendCode } from './mailed-codes';
import { readProfile } from './profile';

export function queueConfirmation(work: Work, userId: string): Promise<void> {
  return enqueue(work, mailCode, { userId, purpose: 'confirm' }, `confirm:${userId}`);
}

export async function resendConfirmation(call: Call): Promise<void> {
  await limitAttempts(call.context, call.user.id, 'code_request', true);
  await queueConfirmation(call, call.user.id);
}

export async function confirmEmail(call: Call, code: string): Promise<User> {
  const user = await readProfile(call);
  if (user.emailConfirmed) return user;
  const verdict = await asSystem(call.context, async (work) => {
    const spent = await spendCode(work, user.id, 'confirm', code);
    if (spent === 'right')
      await work.db
        .updateTable('credentials')
        .set({ emailConfirmed: true })
        .where('userId', '=', user.id)
        .execute();
    return spent;
  });
  if (verdict === 'wrong')
    throw invalid('code', 'That is not the code in our latest e-mail. Please check it.', 'wrong_code');
  if (verdict === 'expired')
    throw invalid('code', 'That code no longer works. Ask for a new one.', 'expired_code');
  return { ...user, emailConfirmed: true };
}
