import type { Instant } from '@keenwell/domain/calendar';
import type { DiagnosisStage, Role } from '@keenwell/domain/vocabulary';
import type { Generated } from 'kysely';

export type CodePurpose = 'confirm' | 'sign_in';
export type AttemptKind = 'password' | 'invite_code' | 'code_request';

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
  sessions: { id: string; userId: string; createdAt: Instant; expiresAt: Instant };
  refreshTokens: { hash: string; sessionId: string; generation: number; retiresAt: Instant | null };
  mailedCodes: { userId: string; purpose: CodePurpose; hash: string; tries: number; expiresAt: Instant };
  attempts: { userId: string; kind: AttemptKind; at: Instant };
  deviceTokens: { token: string; userId: string; sessionId: string; platform: string };
}
