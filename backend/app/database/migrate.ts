import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Applies all pending migrations in one transaction. Safe to call from several processes concurrently. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('keenwell migrations'))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await client.query('create table if not exists public.migrations (name text primary key)');
    const { rows } = await client.query<{ name: string }>('select name from public.migrations');
    const appliedNames = new Set(rows.map(({ name }) => name));
    for (const name of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
      if (appliedNames.has(name) || !name.endsWith('.sql')) continue;
      await client.query(await readFile(new URL(name, MIGRATIONS_DIRECTORY), 'utf8'));
      await client.query('insert into public.migrations values ($1)', [name]);
    }
    await client.query('commit');
  } finally {
    // Destroying the connection also rolls back a failed transaction.
    client.release(true);
  }
}
