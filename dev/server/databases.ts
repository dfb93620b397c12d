import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/keenwell_dev';

/** Returns the URL of the database `name` on the server of `DEV_DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Runs `statement` on a new connection to `url`. */
export async function runStatement<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` maintenance database. */
export function runAdminStatement(statement: string, values?: unknown[]) {
  return runStatement(getDatabaseUrl('postgres'), statement, values);
}

export async function ensureDatabase(url: string): Promise<void> {
  const name = getDatabaseName(url);
  const existing = await runAdminStatement('select from pg_database where datname = $1', [name]);
  if (existing.length === 0)
    await runAdminStatement(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
}

export async function dropDatabase(url: string): Promise<void> {
  await runAdminStatement(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(url))} with (force)`,
  );
}
