import * as z from 'zod';
import { LIMITS } from '../limits';
import { cleanCode, cleanEmail } from '../typing';
import { DIAGNOSIS_STAGES, ROLES } from '../vocabulary';
import { orBlank, requiredText, stored, text, wholeNumber } from './common';

const NO_ADDRESS = 'Enter an e-mail address, like name@example.com.';
export const email = z
  .string(NO_ADDRESS)
  .overwrite(cleanEmail)
  .max(254, { error: NO_ADDRESS, abort: true })
  .check(z.email(NO_ADDRESS));

const typedPassword = z
  .string('Enter your password.')
  .max(1024, 'Keep the password to 1,024 characters or fewer.');
export const newPassword = typedPassword.min(8, 'Use at least 8 characters.');

const NO_CODE = 'Enter the 6 digits from the e-mail.';
export const mailedCode = z
  .string(NO_CODE)
  .overwrite(cleanCode)
  .regex(/^\d{6}$/, NO_CODE);

export const Registration = z.object({
  email,
  password: newPassword,
  role: z.enum(ROLES, 'Choose who you are.'),
});
export type Registration = z.output<typeof Registration>;

export const Login = z.object({ email, password: typedPassword.min(1, 'Enter your password.') });
export type Login = z.output<typeof Login>;

export const RefreshRequest = z.object({ refreshToken: z.string().max(200) });

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof Tokens>;

export const EmailConfirmation = z.object({ code: mailedCode });

const phone = text(40).regex(
  /^(?=(?:\D*\d){5,17}\D*$)\(?\+?[\d\s()./\u2010-\u2015-]+$/,
  'Enter a phone number with digits, like +44 20 7946 0000.',
);

export const ProfileFields = z.object({
  displayName: requiredText(LIMITS.name, 'Enter your name.'),
  birthYear: orBlank(wholeNumber(1900, 2100, 'Enter the year with four digits, like 1946.')),
  diagnosisStage: z.enum(DIAGNOSIS_STAGES, 'Choose the one that fits best.'),
  org: requiredText(LIMITS.title, 'Enter the name of your organisation.'),
  phone: orBlank(phone),
  timeZone: requiredText(64, 'Name a time zone, like Europe/Madrid.'),
});
export const ProfileChange = ProfileFields.partial();
export type ProfileChange = z.output<typeof ProfileChange>;

export const User = z.object({
  id: stored.id,
  role: z.enum(ROLES),
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: z.string().describe('Empty until the profile is set up'),
  birthYear: z.number().nullable(),
  diagnosisStage: z.enum(DIAGNOSIS_STAGES).nullable(),
  org: z.string().nullable(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  isModerator: z.boolean(),
  inviteCode: z.string(),
  createdAt: stored.instant,
});
export type User = z.output<typeof User>;

export const DeviceToken = z.object({
  token: requiredText(512, 'Give the device token.'),
  platform: requiredText(20, 'Name the platform.'),
});
export type DeviceToken = z.output<typeof DeviceToken>;

export const NotificationSettings = z.object({
  reportMail: z.boolean().describe('A senior gets an e-mail about a new report'),
  reportNotice: z.boolean().describe('A senior gets a push and a phone notice about a new report'),
  alertMail: z.boolean().describe('A formal caregiver gets an e-mail about a new concern'),
});
export type NotificationSettings = z.output<typeof NotificationSettings>;
