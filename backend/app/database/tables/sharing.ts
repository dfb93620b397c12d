import type { Instant } from '@keenwell/domain/calendar';
import type { Scope } from '@keenwell/domain/vocabulary';

export type LinkKind = 'assignment' | 'grant';

export interface Link {
  id: string;
  kind: LinkKind;
  seniorId: string;
  caregiverId: string;
  scopes: Scope[];
  createdAt: Instant;
  endedAt: Instant | null;
}

export interface SharingTables {
  links: Link;
}
