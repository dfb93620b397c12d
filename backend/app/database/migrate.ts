import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';

const FOLDER = new URL('../../migrations/', import.meta.url);

/** Applies the numbered files that the database lacks, all or none. Several processes may call it at once. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('keenwell migrations'))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await client.query('create table if not exists public.migrations (name text primary key)');
    const { rows } = await client.query<{ name: string }>('select name from public.migrations');
    const applied = new Set(rows.map(({ name }) => name));
    for (const name of (await readdir(FOLDER)).sort()) {
      if (applied.has(name) || !name.endsWith('.sql')) continue;
      await client.query(await readFile(new URL(name, FOLDER), 'utf8'));
      await client.query('insert into public.migrations values ($1)', [name]);
    }
    await client.query('commit');
  } finally {
    // Closing the connection also rolls back a failed run.
    client.release(true);
  }
}
