import pg from 'pg';
import type { Context } from './context';
import { openDatabase } from './database/database';
import { isOutage } from './database/pool';
import { realGateways } from './gateways/gateways';
import { type Settings, SetupError } from './settings';

export function realContext(settings: Settings): Context {
  return {
    settings,
    database: openDatabase(settings.DATABASE_URL),
    gateways: realGateways(settings),
    clock: () => new Date().toISOString(),
  };
}

/** Runs an entry point. What its user can put right ends it with one plain message and no stack. */
export async function startProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const wrongLogin = error instanceof pg.DatabaseError && error.code?.startsWith('28');
    if (error instanceof SetupError) console.error(error.message);
    else if (wrongLogin || isOutage(error)) console.error(NO_DATABASE);
    else console.error(error);
    process.exit(1);
  }
}

const NO_DATABASE =
  'Keenwell cannot connect to PostgreSQL. Start it, and set DATABASE_URL to its address, such as\n' +
  '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/keenwell';
