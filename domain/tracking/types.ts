import type { RecordedValue } from '../activity/baseline';
import type { Alert, AlertFigures, AlertType } from '../api/caseload';
import type { DateRange, Instant, IsoDate } from '../calendar';
import type { Band, TestType } from '../enums';

export interface CompletedSession {
  id: string;
  testType: TestType;
  score: number;
  maxScore: number;
  band: Band;
  finishedAt: Instant;
}

/** A lower step level that a caregiver accepted. Days before `from` no longer count towards the usual. */
export interface AcceptedLevel {
  steps: number;
  from: IsoDate;
}

/** Everything that the alert rules read about one senior. */
export interface TrackingInput {
  now: Instant;
  today: IsoDate;
  signedUpAt: Instant;
  lastDataAt: Instant | null;
  usesWearable: boolean;
  /** Days that have steps, oldest first. */
  steps: readonly RecordedValue[];
  pauses: readonly DateRange[];
  acceptedLevel: AcceptedLevel | null;
  /** Newest first, without set-aside sessions. The last two of each test type are sufficient. */
  sessions: readonly CompletedSession[];
  activeAlerts: readonly Alert[];
}

/** An alert condition that currently holds. It gets an id and a start date when it is stored. */
export type AlertCondition = AlertType & { figures: AlertFigures };
