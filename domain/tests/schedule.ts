import type { TestRequest, TestSession } from '../api/tests';
import { addDays, compareChronologically, getEarlier, type Instant, type IsoDate } from '../calendar';
import { type Band, TEST_TYPES, type TestType } from '../enums';

const INTERVAL_DAYS = 28;
const INTERVAL_DAYS_AFTER_CONCERN = 7;

export type TestResult = TestSession & { score: number; band: Band; finishedAt: Instant };

/** Returns the sessions of `testType` that count in trends, newest first: completed and not set aside. */
export function listTestResults(sessions: readonly TestSession[], testType: TestType): TestResult[] {
  return sessions
    .filter(
      (session): session is TestResult =>
        session.testType === testType && session.status === 'completed' && !session.setAside,
    )
    .sort((first, second) => compareChronologically(second.finishedAt, first.finishedAt));
}

export interface TestSchedule {
  testType: TestType;
  dueOn: IsoDate;
  isDue: boolean;
  /** A caregiver asked for the test after its last completion. */
  isRequested: boolean;
  lastResult: TestResult | undefined;
}

export function buildTestSchedule(
  sessions: readonly TestSession[],
  requests: readonly TestRequest[],
  today: IsoDate,
): TestSchedule[] {
  return TEST_TYPES.map((testType) => {
    const [lastResult] = listTestResults(sessions, testType);
    const isRequested = requests.some(
      (request) => request.testType === testType && request.requestedAt > (lastResult?.finishedAt ?? ''),
    );
    const intervalDays = lastResult?.band === 'concern' ? INTERVAL_DAYS_AFTER_CONCERN : INTERVAL_DAYS;
    const scheduledOn = lastResult ? addDays(lastResult.date, intervalDays) : today;
    const dueOn = isRequested ? getEarlier(scheduledOn, today) : scheduledOn;
    return { testType, dueOn, isDue: dueOn <= today, isRequested, lastResult };
  });
}
