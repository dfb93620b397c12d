import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/keenwell_dev';

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export const databaseName = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** Runs one statement outside any of Keenwell's databases. */
export async function administer(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  const name = databaseName(url);
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

export async function dropDatabase(url: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(databaseName(url))} with (force)`);
}
