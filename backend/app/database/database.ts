import type { Kysely } from 'kysely';
import pg from 'pg';
import type { AuthenticatedUser } from '../context';
import { openPool } from './pool';
import { createQueryBuilder, runWithQueryBuilder } from './query-builder';
import type { Tables } from './tables';

export type QueryBuilder = Kysely<Tables>;
type TransactionBody<Result> = (db: QueryBuilder) => Promise<Result>;

export interface Database {
  /** Connects as the tables' owner, so row-level security does not apply. */
  system: QueryBuilder;
  systemPool: pg.Pool;
  runWriteTransaction<Result>(user: AuthenticatedUser, body: TransactionBody<Result>): Promise<Result>;
  runReadTransaction<Result>(user: AuthenticatedUser, body: TransactionBody<Result>): Promise<Result>;
  close(): Promise<void>;
}

// JIT compilation takes longer than any of our queries.
const SESSION_OPTIONS = '-c search_path=app -c jit=off -c timezone=UTC';

export function openDatabase(url: string): Database {
  const systemPool = openPool(url, { max: 5, options: SESSION_OPTIONS });
  // With `pipeline`, queries that are started together, as in `Promise.all`, share one round trip.
  const requestPool = openPool(url, {
    max: 10,
    pipeline: true,
    options: `${SESSION_OPTIONS} -c role=pg_database_owner`,
  });
  return {
    system: createQueryBuilder(systemPool),
    systemPool,
    runWriteTransaction: (user, body) => runWriteTransaction(requestPool, user, body),
    runReadTransaction: (user, body) => runReadTransaction(requestPool, user, body),
    async close() {
      await Promise.all([systemPool.end(), requestPool.end()]);
    },
  };
}

/** The user id is transaction-local, so it cannot remain on the pooled connection. */
function beginTransaction(client: pg.PoolClient, user: AuthenticatedUser, mode: 'read write' | 'read only') {
  return client.query(
    `begin ${mode}; select app.authenticate_user(${pg.escapeLiteral(user.id)}, ${pg.escapeLiteral(user.sessionId)})`,
  );
}

/** Destroys the connection if the rollback fails. */
function rollBackAndRelease(client: pg.PoolClient): void {
  client.query('rollback').then(
    () => client.release(),
    () => client.release(true),
  );
}

async function runWriteTransaction<Result>(
  pool: pg.Pool,
  user: AuthenticatedUser,
  body: TransactionBody<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await beginTransaction(client, user, 'read write');
    const result = await runWithQueryBuilder(client, body);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    rollBackAndRelease(client);
    throw error;
  }
}

/** Starts `body` without waiting for authentication. If that fails, PostgreSQL rejects the pipelined queries. */
async function runReadTransaction<Result>(
  pool: pg.Pool,
  user: AuthenticatedUser,
  body: TransactionBody<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const authentication = beginTransaction(client, user, 'read only');
    const result = runWithQueryBuilder(client, body);
    await Promise.allSettled([authentication, result]);
    await authentication;
    return await result;
  } finally {
    rollBackAndRelease(client);
  }
}
