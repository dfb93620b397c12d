import * as z from 'zod';
import { cleanCode } from '../typing';
import { ROLES, SCOPES } from '../vocabulary';
import { stored } from './common';

const NO_CODE = 'A code has 8 letters and digits, like K7PM 3WXH.';
export const inviteCode = z
  .string(NO_CODE)
  .overwrite(cleanCode)
  .regex(/^[A-Z0-9]{8}$/, NO_CODE);

export const CodeEntry = z.object({ inviteCode });

export const CodeOwner = z.object({
  displayName: z.string(),
  role: z.enum(ROLES),
  org: z.string().nullable(),
});
export type CodeOwner = z.output<typeof CodeOwner>;

export const Assignment = z.object({
  id: stored.id,
  seniorId: stored.id,
  formalId: stored.id,
  active: z.boolean(),
  createdAt: stored.instant,
});
export type Assignment = z.output<typeof Assignment>;

export const GrantInput = z.object({
  inviteCode: inviteCode.optional().describe('Needed only to make the grant'),
  scopes: z
    .array(z.enum(SCOPES))
    .min(1, 'Choose at least one thing to share.')
    .transform((chosen) => SCOPES.filter((scope) => chosen.includes(scope))),
});
export type GrantInput = z.output<typeof GrantInput>;

export const Grant = z.object({
  id: stored.id,
  seniorId: stored.id,
  caregiverId: stored.id,
  scopes: z.array(z.enum(SCOPES)),
  status: z.enum(['pending', 'active', 'revoked']),
  createdAt: stored.instant,
  revokedAt: stored.instant.nullable(),
});
export type Grant = z.output<typeof Grant>;
