import { type Context, runAsSystem } from '../../context';
import { UsageError } from '../../settings';
import { storeEmail } from './email-address';
import { findAccount } from './login';
import { endSessions } from './sessions';

async function requireAccount(context: Context, email: string) {
  const account = await findAccount(context, email);
  if (!account) throw new UsageError(`No account has the e-mail address ${email}.`);
  return account;
}

export async function setModerator(context: Context, email: string, isModerator: boolean): Promise<void> {
  const { id, role } = await requireAccount(context, email);
  if (role !== 'formal')
    throw new UsageError(`${email} has the role "${role}". A moderator must have the role "formal".`);
  await context.database.system.updateTable('users').set({ isModerator }).where('id', '=', id).execute();
}

/** Marks `newEmail` as confirmed, because a user who is locked out needs a sign-in code at that address. */
export async function correctEmail(context: Context, oldEmail: string, newEmail: string): Promise<void> {
  const { id } = await requireAccount(context, oldEmail);
  const owner = await findAccount(context, newEmail);
  if (owner && owner.id !== id) throw new UsageError(`Another account has the e-mail address ${newEmail}.`);
  await runAsSystem(context, async (tx) => {
    await storeEmail(tx, id, { email: newEmail, emailConfirmed: true });
    await endSessions(tx, id);
  });
}
