import type { DailyActivity } from '@keenwell/domain/api/activity';
import type { Pause } from '@keenwell/domain/api/caseload';
import type { Happening } from '@keenwell/domain/api/timeline';
import type { Instant } from '@keenwell/domain/calendar';
import type { Metric } from '@keenwell/domain/vocabulary';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface TrackingTables {
  dailyActivity: DailyActivity & { seniorId: string } & Record<`${Metric}ReadAt`, Instant | null>;
  seniorStatus: { seniorId: string; version: Generated<number> };
  pauses: Pause & { seniorId: string };
  events: {
    id: Generated<string>;
    seniorId: string;
    actorId: string | null;
    at: Instant;
    what: Json<Happening>;
  };
}
