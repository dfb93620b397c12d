import * as z from 'zod';
import { ROLES, SCOPES } from '../enums';
import { normalizeCode } from '../normalization';
import { responseField } from './common';

const INVALID_CODE = 'A code has 8 letters and digits, like K7PM 3WXH.';
const inviteCode = z
  .string(INVALID_CODE)
  .overwrite(normalizeCode)
  .regex(/^[A-Z0-9]{8}$/, INVALID_CODE);

export const InviteCodeInput = z.object({ inviteCode });

export const PublicProfile = z.object({
  displayName: z.string(),
  role: z.enum(ROLES),
  org: z.string().nullable(),
});
export type PublicProfile = z.output<typeof PublicProfile>;

export const Assignment = z.object({
  id: responseField.id,
  seniorId: responseField.id,
  formalId: responseField.id,
  active: z.boolean(),
  createdAt: responseField.instant,
});
export type Assignment = z.output<typeof Assignment>;

export const GrantInput = z.object({
  inviteCode: inviteCode.optional().describe('Required only to create the grant'),
  scopes: z
    .array(z.enum(SCOPES))
    .min(1, 'Choose at least one thing to share.')
    .transform((selectedScopes) => SCOPES.filter((scope) => selectedScopes.includes(scope))),
});
export type GrantInput = z.output<typeof GrantInput>;

export const Grant = z.object({
  id: responseField.id,
  seniorId: responseField.id,
  caregiverId: responseField.id,
  scopes: z.array(z.enum(SCOPES)),
  status: z.enum(['active', 'revoked']).describe('A pending grant is an invitation'),
  createdAt: responseField.instant,
  revokedAt: responseField.instant.nullable(),
});
export type Grant = z.output<typeof Grant>;

/** An active assignment or grant, as the senior sees it. `id` is that of the assignment or grant. */
export const LinkedCaregiver = PublicProfile.extend({
  id: responseField.id,
  scopes: z.array(z.enum(SCOPES)),
  createdAt: responseField.instant,
});
export type LinkedCaregiver = z.output<typeof LinkedCaregiver>;

/** A grant as the informal caregiver sees it. `id` is that of the grant. */
export const SharedSenior = z.object({
  id: responseField.id,
  seniorId: responseField.id,
  displayName: z.string(),
  scopes: z.array(z.enum(SCOPES)).describe('Empty once the grant is revoked'),
});
export type SharedSenior = z.output<typeof SharedSenior>;

export const SentInvitation = z.object({
  id: responseField.id,
  status: z.literal('pending'),
  expiresAt: responseField.instant,
});
export type SentInvitation = z.output<typeof SentInvitation>;

export const ReceivedInvitation = SentInvitation.extend({
  caregiver: PublicProfile,
  inviteCode: z.string().describe("The caregiver's current code"),
});
export type ReceivedInvitation = z.output<typeof ReceivedInvitation>;
