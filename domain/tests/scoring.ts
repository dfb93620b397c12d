import type { ScoredItem } from '../api/tests';
import type { Instant } from '../calendar';
import type { Band, TestType } from '../enums';
import { calculateSum } from '../numbers';
import { getBand, MAX_SCORES } from './bands';
import { scoreFluency } from './fluency';
import { scoreOrientation } from './orientation';
import { scoreRecall } from './recall';

export interface FinishedSession {
  testType: TestType;
  form: string;
  answers: readonly string[];
  startedAt: Instant;
  finishedAt: Instant;
  utcOffsetMinutes: number;
}

export interface TestScore {
  score: number;
  maxScore: number;
  uncappedScore: number;
  band: Band;
}

export function scoreItems(session: FinishedSession): ScoredItem[] {
  switch (session.testType) {
    case 'orientation':
      return scoreOrientation(session);
    case 'recall':
      return scoreRecall(session.form, session.answers);
    case 'fluency':
      return scoreFluency(session.answers);
  }
}

export function scoreSession(session: FinishedSession): TestScore {
  const maxScore = MAX_SCORES[session.testType];
  const uncappedScore = calculateSum(scoreItems(session).map(({ points }) => points));
  const score = Math.min(uncappedScore, maxScore);
  return { score, maxScore, uncappedScore, band: getBand(score, maxScore) };
}
