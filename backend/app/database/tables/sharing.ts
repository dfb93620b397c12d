import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import type { Scope } from '@keenwell/domain/enums';

export type LinkKind = 'assignment' | 'grant';

export interface Link {
  id: string;
  kind: LinkKind;
  seniorId: string;
  caregiverId: string;
  scopes: Scope[];
  /** Set for assignments only. */
  reportDueOn: IsoDate | null;
  createdAt: Instant;
  endedAt: Instant | null;
}

export interface SharingTables {
  links: Link;
  invitations: { id: string; seniorId: string; caregiverId: string; expiresAt: Instant };
  dismissedGrants: { linkId: string };
}
