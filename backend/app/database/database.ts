import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Actor } from '../context';
import { openPool } from './pool';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  /** Owns the tables, so row security does not bind it. */
  system: Db;
  systemPool: pg.Pool;
  /** One transaction on the request pool, in which the policies know who is asking. */
  asUser<T>(user: Actor, work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

// Compiling a plan to machine code takes longer than any of our queries.
const SESSION_OPTIONS = '-c search_path=app -c jit=off';
const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });
const kyselyOn = (pool: PostgresPool): Db =>
  new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [camelCase] });

export function openDatabase(url: string): Database {
  const systemPool = openPool(url, { max: 5, options: SESSION_OPTIONS });
  const requestPool = openPool(url, {
    max: 10,
    pipeline: true,
    options: `${SESSION_OPTIONS} -c role=pg_database_owner`,
  });
  return {
    system: kyselyOn(systemPool),
    systemPool,
    asUser: (user, work) => transact(requestPool, user, work),
    async close() {
      await Promise.all([systemPool.end(), requestPool.end()]);
    },
  };
}

async function transact<T>(pool: pg.Pool, user: Actor, work: (db: Db) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  try {
    // The identity is local to the transaction, so it cannot stay on the pooled connection.
    await client.query(
      `begin; select app.act_as(${pg.escapeLiteral(user.id)}, ${pg.escapeLiteral(user.sessionId)})`,
    );
    const result = await work(builderFor(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

const builders = new WeakMap<pg.PoolClient, Db>();

function builderFor(client: pg.PoolClient): Db {
  let db = builders.get(client);
  if (!db) {
    // Only what Kysely needs to run a statement: we open no cursors, and `transact` releases the client.
    const connection = {
      query: (text: string, values: unknown[]) => client.query({ name: statementName(text), text, values }),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    db = kyselyOn({ connect: () => Promise.resolve(connection), end: () => Promise.resolve(), options: {} });
    builders.set(client, db);
  }
  return db;
}

const MOST_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

/** Planning a query under row security costs more than running it, so each one is prepared once a connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}
