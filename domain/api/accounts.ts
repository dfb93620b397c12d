import * as z from 'zod';
import { DIAGNOSIS_STAGES, ROLES } from '../enums';
import { LIMITS } from '../limits';
import { normalizeCode, normalizeEmail } from '../normalization';
import {
  allowBlank,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  responseField,
} from './common';

const INVALID_EMAIL = 'Enter an e-mail address, like name@example.com.';
export const email = z
  .string(INVALID_EMAIL)
  .overwrite(normalizeEmail)
  .max(254, { error: INVALID_EMAIL, abort: true })
  .check(z.email(INVALID_EMAIL));

const password = z
  .string('Enter your password.')
  .max(1024, 'Keep the password to 1,024 characters or fewer.');
const currentPassword = password.min(1, 'Enter your password.');
const newPassword = password.min(8, 'Use at least 8 characters.');

const INVALID_CODE = 'Enter the 6 digits from the e-mail.';
const verificationCode = z
  .string(INVALID_CODE)
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, INVALID_CODE);

export const Registration = z.object({
  email,
  password: newPassword,
  role: z.enum(ROLES, 'Choose who you are.'),
});
export type Registration = z.output<typeof Registration>;

export const Credentials = z.object({ email, password: currentPassword });
export type Credentials = z.output<typeof Credentials>;

export const CodeRequest = z.object({ email });

export const CodeLogin = z.object({ email, code: verificationCode });
export type CodeLogin = z.output<typeof CodeLogin>;

export const PasswordChange = z.object({
  password: newPassword,
  currentPassword: currentPassword
    .optional()
    .describe('Not needed within 30 minutes of signing in with a code'),
});
export type PasswordChange = z.output<typeof PasswordChange>;

export const RefreshRequest = z.object({ refreshToken: z.string().max(200) });

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof Tokens>;

export const EmailConfirmation = z.object({ code: verificationCode });

const phone = createTextSchema(40).regex(
  /^(?=(?:\D*\d){5,17}\D*$)\(?\+?[\d\s()./\u2010-\u2015-]+$/,
  'Enter a phone number with digits, like +44 20 7946 0000.',
);

export const ProfileFields = z.object({
  displayName: createRequiredTextSchema(LIMITS.nameLength, 'Enter your name.'),
  birthYear: allowBlank(createIntegerSchema(1900, 2100, 'Enter the year with four digits, like 1946.')),
  diagnosisStage: z.enum(DIAGNOSIS_STAGES, 'Choose the one that fits best.'),
  org: createRequiredTextSchema(LIMITS.titleLength, 'Enter the name of your organisation.'),
  phone: allowBlank(phone),
  timeZone: createRequiredTextSchema(64, 'Name a time zone, like Europe/Madrid.'),
});
export const ProfileChange = ProfileFields.partial();
export type ProfileChange = z.output<typeof ProfileChange>;

export const User = z.object({
  id: responseField.id,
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
  createdAt: responseField.instant,
});
export type User = z.output<typeof User>;

export const DeviceToken = z.object({
  token: createRequiredTextSchema(512, 'Give the device token.'),
  platform: createRequiredTextSchema(20, 'Name the platform.'),
});
export type DeviceToken = z.output<typeof DeviceToken>;

export const NotificationSettings = z.object({
  reportMail: z.boolean().describe('A senior gets an e-mail about a new report'),
  reportNotice: z.boolean().describe('A senior gets a push and a local notification about a new report'),
  alertMail: z.boolean().describe('A formal caregiver gets an e-mail about a new concern-level alert'),
});
export type NotificationSettings = z.output<typeof NotificationSettings>;
