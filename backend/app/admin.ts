import { email as emailSchema } from '@keenwell/domain/api/accounts';
import type { Context } from './context';
import { correctEmail, setModerator } from './services/accounts/administration';
import { readSettings, UsageError } from './settings';
import { createContext, runEntryPoint } from './startup';

const USAGE = `Usage: npm run admin -- COMMAND

  moderator EMAIL            Make a formal caregiver a moderator
  moderator EMAIL --remove   Remove the moderator flag
  email OLD_EMAIL NEW_EMAIL  Correct and confirm the address of a user who is locked out`;

function parseEmail(argument: string): string {
  const result = emailSchema.safeParse(argument);
  if (!result.success) throw new UsageError(`"${argument}" is not an e-mail address.`);
  return result.data;
}

/** Returns the message to print. */
async function runCommand(context: Context, [command, first, second]: string[]): Promise<string> {
  if (command === 'moderator' && first && (second === undefined || second === '--remove')) {
    await setModerator(context, parseEmail(first), second === undefined);
    return `${first} is ${second === undefined ? 'now' : 'no longer'} a moderator.`;
  }
  if (command === 'email' && first && second) {
    await correctEmail(context, parseEmail(first), parseEmail(second));
    return `The address is now ${second}. The user can sign in with "E-mail me a code".`;
  }
  throw new UsageError(USAGE);
}

await runEntryPoint(async () => {
  const context = createContext(readSettings(process.env));
  console.log(await runCommand(context, process.argv.slice(2)));
  await context.database.close();
});
