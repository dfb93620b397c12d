import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import type { GoalPeriod, GoalStatus, GoalType } from '@keenwell/domain/vocabulary';

export interface GoalTables {
  goals: {
    id: string;
    seniorId: string;
    type: GoalType;
    customLabel: string | null;
    target: number;
    period: GoalPeriod;
    endDate: IsoDate | null;
    /** `completed` is derived from the end date. */
    status: Exclude<GoalStatus, 'completed'>;
    proposedBy: string | null;
    startedOn: IsoDate | null;
    stoppedOn: IsoDate | null;
    createdAt: Instant;
  };
}
