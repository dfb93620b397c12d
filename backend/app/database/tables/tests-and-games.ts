import type { GameRound } from '@keenwell/domain/api/games';
import type { TestSession } from '@keenwell/domain/api/tests';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface TestAndGameTables {
  testSessions: Omit<TestSession, 'answers' | 'setAside'> & {
    answers: Json<string[]>;
    setAside: Generated<boolean>;
  };
  gameRounds: GameRound;
}
