import type { GameRound } from '@keenwell/domain/api/games';
import type { TestRequest, TestSession } from '@keenwell/domain/api/tests';
import type { Generated } from 'kysely';

export interface TestAndGameTables {
  testSessions: Omit<TestSession, 'setAside'> & { utcOffsetMinutes: number; setAside: Generated<boolean> };
  testSetAsides: { sessionId: string; seniorId: string; reason: string };
  testRequests: TestRequest & { seniorId: string };
  gameRounds: GameRound;
}
