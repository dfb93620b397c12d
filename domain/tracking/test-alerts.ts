import { TEST_TYPES } from '../enums';
import type { AlertCondition, CompletedSession } from './types';

function areLastTwoConcerns([latest, previous]: readonly CompletedSession[]): boolean {
  return latest?.band === 'concern' && previous?.band === 'concern';
}

/** `sessions` is sorted newest first. Two concerns in a row of different types escalate the later type's alert. */
export function evaluateTestConcerns(sessions: readonly CompletedSession[]): AlertCondition[] {
  const conditions: AlertCondition[] = [];
  for (const testType of TEST_TYPES) {
    const sessionsOfType = sessions.filter((session) => session.testType === testType);
    const latest = sessionsOfType[0];
    if (latest?.band !== 'concern') continue;

    const isSecondInRow =
      areLastTwoConcerns(sessionsOfType) || (latest === sessions[0] && areLastTwoConcerns(sessions));
    conditions.push({
      kind: 'test_concern',
      severity: isSecondInRow ? 'concern' : 'watch',
      testType,
      figures: {
        score: latest.score,
        maxScore: latest.maxScore,
        sessionId: latest.id,
        finishedAt: latest.finishedAt,
      },
    });
  }
  return conditions;
}
