import type { Instant } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/vocabulary';
import type { Database, Db } from './database/database';
import type { Gateways } from './gateways/gateways';
import type { Settings } from './settings';

/** Everything that an entry point hands to the server. */
export interface Context {
  settings: Settings;
  database: Database;
  gateways: Gateways;
  /** The only clock. SQL never calls `now()`. */
  clock: () => Instant;
}

export interface Actor {
  id: string;
  role: Role;
  sessionId: string;
}

/** One transaction, of a job or of a request. */
export interface Work {
  db: Db;
  now: Instant;
  context: Context;
  user?: Actor;
}

/** One transaction as a signed-in user, under row security. */
export interface Call extends Work {
  user: Actor;
}

export function asUser<T>(context: Context, user: Actor, service: (call: Call) => Promise<T>): Promise<T> {
  return context.database.asUser(user, (db) => service({ db, user, context, now: context.clock() }));
}

/** Row security does not bind here. For sign-in, jobs and the operator's commands alone. */
export function asSystem<T>(context: Context, service: (work: Work) => Promise<T>): Promise<T> {
  return context.database.system
    .transaction()
    .execute((db) => service({ db, context, now: context.clock() }));
}
