import type { Alert } from '../api/caseload';
import type { GameRound } from '../api/games';
import type { TestSession } from '../api/tests';
import type { IsoDate } from '../calendar';
import type { AdherenceInput } from '../goals/adherence';
import type { StoredGoal } from '../goals/lifecycle';

/** The records that a report is prepared from. They cover at least its period and the period before. */
export interface SeniorHistory extends AdherenceInput {
  signedUpOn: IsoDate;
  /** Oldest first. */
  rounds: Pick<GameRound, 'id' | 'date' | 'game' | 'level'>[];
  sessions: readonly TestSession[];
  goals: readonly StoredGoal[];
  /** `severity` is the highest that each alert reached. */
  alerts: readonly (Omit<Alert, 'id'> & { resolvedOn: IsoDate | null })[];
}
