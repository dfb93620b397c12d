import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

const MAX_PREPARED_STATEMENTS = 1000;

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });
const statementNames = new Map<string, string>();

export function createQueryBuilder(pool: PostgresPool): Kysely<Tables> {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
}

/**
 * Calls `body` with a query builder that runs prepared statements on `client`. The builder stops working when `body`
 * settles, so that an unfinished branch of a failed `Promise.all` cannot query inside the next user's transaction.
 */
export async function runWithQueryBuilder<Result>(
  client: pg.PoolClient,
  body: (db: Kysely<Tables>) => Promise<Result>,
): Promise<Result> {
  let isOpen = true;
  // Only the members that Kysely needs: no cursors are opened, and the caller releases `client`.
  const connection = {
    query(text: string, values: unknown[]) {
      if (!isOpen) throw new Error('Query started after its transaction ended');
      return client.query({ name: getStatementName(text), text, values });
    },
    release: () => undefined,
  } as unknown as PostgresPoolClient;
  try {
    return await body(
      createQueryBuilder({
        connect: () => Promise.resolve(connection),
        end: () => Promise.resolve(),
        options: {},
      }),
    );
  } finally {
    isOpen = false;
  }
}

/** Planning a query under row-level security costs more than executing it, so each is prepared once per connection. */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}
