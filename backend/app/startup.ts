import pg from 'pg';
import type { Context } from './context';
import { createCpuTaskPool } from './cpu-tasks/pool';
import { openDatabase } from './database/database';
import { isConnectionError } from './database/pool';
import { createGateways } from './gateways/gateways';
import { type Settings, UsageError } from './settings';

const DATABASE_UNREACHABLE =
  'Keenwell cannot connect to PostgreSQL. Start it, and set DATABASE_URL to its address, such as\n' +
  '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/keenwell';

export function createContext(settings: Settings): Context {
  return {
    settings,
    database: openDatabase(settings.DATABASE_URL),
    gateways: createGateways(settings),
    cpuTasks: createCpuTaskPool(),
    getNow: () => new Date().toISOString(),
  };
}

/** Runs `main`, and exits with status 1 if it throws. Configuration errors are printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const isLoginRejected = error instanceof pg.DatabaseError && error.code?.startsWith('28');
    if (error instanceof UsageError) console.error(error.message);
    else if (isLoginRejected || isConnectionError(error)) console.error(DATABASE_UNREACHABLE);
    else console.error(error);
    process.exit(1);
  }
}
