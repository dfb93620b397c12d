import type { Instant } from '@keenwell/domain/calendar';
import type { DiagnosisStage, Role } from '@keenwell/domain/enums';
import type { Generated } from 'kysely';

export type CodePurpose = 'confirm' | 'sign_in';
export type AttemptKind = 'password' | 'invite_code' | 'code_request';
export type SignInMethod = 'password' | 'code';

export interface AccountTables {
  users: {
    id: string;
    role: Role;
    displayName: Generated<string>;
    org: string | null;
    timeZone: Generated<string>;
    isModerator: Generated<boolean>;
    createdAt: Instant;
  };
  profiles: {
    userId: string;
    birthYear: number | null;
    diagnosisStage: DiagnosisStage | null;
    phone: string | null;
  };
  notificationSettings: {
    userId: string;
    reportMail: Generated<boolean>;
    reportNotice: Generated<boolean>;
    alertMail: Generated<boolean>;
  };
  credentials: { userId: string; email: string; emailConfirmed: Generated<boolean>; passwordHash: string };
  inviteCodes: { code: string; userId: string; replaced: Generated<boolean> };
  sessions: { id: string; userId: string; method: SignInMethod; createdAt: Instant; expiresAt: Instant };
  refreshTokens: { hash: string; sessionId: string; generation: number; validUntil: Instant | null };
  verificationCodes: {
    userId: string;
    purpose: CodePurpose;
    hash: string;
    attemptCount: number;
    expiresAt: Instant;
  };
  attempts: { userId: string; kind: AttemptKind; attemptedAt: Instant };
  deviceTokens: { token: string; userId: string; sessionId: string; platform: string };
}
