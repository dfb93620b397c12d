import type { StoredDay } from '@keenwell/domain/activity/merge';
import type { Alert, AlertFigures, Handling, Pause } from '@keenwell/domain/api/caseload';
import type { EventPayload } from '@keenwell/domain/api/timeline';
import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import type { StatusSnapshot, StoredHandling } from '@keenwell/domain/tracking/caseload-row';
import type { AcceptedLevel } from '@keenwell/domain/tracking/types';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, NullableJson } from './columns';

export interface TrackingTables {
  dailyActivity: StoredDay & {
    id: Generated<string>;
    seniorId: string;
    syncedAt: Instant;
    hasActiveMinutes: GeneratedAlways<boolean>;
  };
  seniorStatus: {
    seniorId: string;
    version: Generated<number>;
    snapshot: NullableJson<StatusSnapshot>;
    nextEvaluationAt: Instant;
    usesWearable: Generated<boolean>;
    acceptedLevel: NullableJson<AcceptedLevel>;
    syncEventId: string | null;
  };
  alerts: Omit<Alert, 'figures'> & {
    seniorId: string;
    reachedConcern: boolean;
    figures: Json<AlertFigures>;
    resolvedOn: IsoDate | null;
  };
  alertHandlings: Omit<Handling, 'handledByName'> & {
    alertId: string;
    seniorId: string;
    handledBy: string | null;
    alertState: Json<StoredHandling['alertState']>;
  };
  pauses: Pause & { seniorId: string };
  events: {
    id: string;
    seniorId: string;
    actorId: string | null;
    occurredAt: Instant;
    payload: Json<EventPayload>;
    kind: GeneratedAlways<EventPayload['kind']>;
  };
  updateCursors: { userId: string; seenUntil: Instant };
}
