import { runAsSystem } from '../../context';
import type { CodePurpose } from '../../database/tables/accounts';
import { CODE_LIFETIME_MINUTES, issueVerificationCode } from '../../services/accounts/verification-codes';
import type { Job } from '../job';

const PURPOSE_TEXTS: Record<CodePurpose, string> = {
  confirm: 'to confirm your e-mail address',
  sign_in: 'to sign in',
};

// The job generates the code, so that the queue never stores it and its lifetime starts when the mail is sent.
const sendCodeMail: Job<{ userId: string; purpose: CodePurpose }> = {
  name: 'send_code_mail',
  async run(context, { userId, purpose }) {
    const issued = await runAsSystem(context, (tx) => issueVerificationCode(tx, userId, purpose));
    if (!issued) return;
    await context.gateways.mailer.send({
      to: issued.email,
      subject: 'Your Keenwell code',
      text: [
        `Your code is ${issued.code}`,
        `Type it into Keenwell ${PURPOSE_TEXTS[purpose]}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for a code, you can ignore this e-mail. Never tell the code to anyone.',
      ].join('\n\n'),
    });
  },
};

export default sendCodeMail;
