import {
  type AuthenticatedUser,
  type Context,
  runAsSystem,
  runAsUser,
  type UserTransaction,
} from '@keenwell/backend/app/context';
import { verifyAccessToken } from '@keenwell/backend/app/services/accounts/access-tokens';
import { storeEmail } from '@keenwell/backend/app/services/accounts/email-address';
import { updateProfile } from '@keenwell/backend/app/services/accounts/profile';
import { registerUser } from '@keenwell/backend/app/services/accounts/registration';
import { isTimeZone } from '@keenwell/backend/app/time-zones';
import type { ProfileChange, Tokens } from '@keenwell/domain/api/accounts';
import type { Role } from '@keenwell/domain/enums';

export const DEMO_PASSWORD = 'keenwell-demo';

export const DEMO_LOGINS = {
  formal: 'nurse@keenwell.test',
  senior: 'senior@keenwell.test',
  informal: 'family@keenwell.test',
  neighbour: 'neighbour@keenwell.test',
  moderator: 'moderator@keenwell.test',
};

const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
export const DEMO_TIME_ZONE = isTimeZone(systemTimeZone) ? systemTimeZone : 'UTC';

export interface DemoUser extends AuthenticatedUser {
  inviteCode: string;
}

export async function getTokenUser(context: Context, { accessToken }: Tokens): Promise<AuthenticatedUser> {
  const token = await verifyAccessToken(context, accessToken);
  if (!token) throw new Error('accessToken is not valid at the time of the context');
  return token.user;
}

/** Registers a user with a confirmed address. */
export async function createDemoUser(
  context: Context,
  role: Role,
  email: string,
  profile: ProfileChange,
): Promise<DemoUser> {
  const user = await getTokenUser(
    context,
    await registerUser(context, { email, password: DEMO_PASSWORD, role }),
  );
  await runAsSystem(context, (tx) => storeEmail(tx, user.id, { email, emailConfirmed: true }));
  const { inviteCode } = await callService(context, user, updateProfile, {
    ...profile,
    timeZone: DEMO_TIME_ZONE,
  });
  return { ...user, inviteCode };
}

export function callService<Args extends unknown[], Result>(
  context: Context,
  user: AuthenticatedUser,
  service: (tx: UserTransaction, ...args: Args) => Promise<Result>,
  ...args: Args
): Promise<Result> {
  return runAsUser(context, user, (tx) => service(tx, ...args));
}

/** Returns `context` with its clock set back by `dayCount`, which may be fractional. */
export function rewindClock(context: Context, dayCount: number): Context {
  return {
    ...context,
    getNow: () => new Date(Date.parse(context.getNow()) - dayCount * 86_400_000).toISOString(),
  };
}
