import { asSystem } from '../../context';
import type { CodePurpose } from '../../database/tables/accounts';
import { CODE_MINUTES, issueCode } from '../../services/accounts/mailed-codes';
import type { Job } from '../job';

const USE: Record<CodePurpose, string> = {
  confirm: 'to confirm your e-mail address',
  sign_in: 'to sign in',
};

// The code is made here, so it never stands in the queue and its minutes start when the mail leaves.
const mailCode: Job<{ userId: string; purpose: CodePurpose }> = {
  name: 'mail_code',
  async run(context, { userId, purpose }) {
    const issued = await asSystem(context, (work) => issueCode(work, userId, purpose));
    if (!issued) return;
    await context.gateways.mailer.send({
      to: issued.email,
      subject: 'Your Keenwell code',
      text: [
        `Your code is ${issued.code}`,
        `Type it into Keenwell ${USE[purpose]}. It works once, for ${CODE_MINUTES} minutes.`,
        'If you did not ask for a code, you can ignore this e-mail. Never tell the code to anyone.',
      ].join('\n\n'),
    });
  },
};

export default mailCode;
