import type { Instant } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/enums';
import type { CpuTaskPool } from './cpu-tasks/pool';
import type { Database, QueryBuilder } from './database/database';
import type { Gateways } from './gateways/gateways';
import type { Settings } from './settings';

/** The dependencies that an entry point injects into the server. */
export interface Context {
  settings: Settings;
  database: Database;
  gateways: Gateways;
  cpuTasks: CpuTaskPool;
  /** The only source of the current time. SQL never calls `now()`. */
  getNow: () => Instant;
}

export interface AuthenticatedUser {
  id: string;
  role: Role;
  sessionId: string;
}

export interface Transaction {
  db: QueryBuilder;
  now: Instant;
  context: Context;
  /** Undefined in a system transaction. */
  user?: AuthenticatedUser;
}

/** A transaction under row-level security. */
export interface UserTransaction extends Transaction {
  user: AuthenticatedUser;
}

type UserService<Result> = (tx: UserTransaction) => Promise<Result>;

export function runAsUser<Result>(
  context: Context,
  user: AuthenticatedUser,
  service: UserService<Result>,
): Promise<Result> {
  return context.database.runWriteTransaction(user, (db) =>
    service({ db, user, context, now: context.getNow() }),
  );
}

/** Like `runAsUser`, with two fewer round trips. `service` must have no side effects. */
export function readAsUser<Result>(
  context: Context,
  user: AuthenticatedUser,
  service: UserService<Result>,
): Promise<Result> {
  return context.database.runReadTransaction(user, (db) =>
    service({ db, user, context, now: context.getNow() }),
  );
}

/** Bypasses row-level security. Only for authentication, jobs and operator commands. */
export function runAsSystem<Result>(
  context: Context,
  service: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.database.system
    .transaction()
    .execute((db) => service({ db, context, now: context.getNow() }));
}
