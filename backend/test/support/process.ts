import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEV_SETTINGS } from '@keenwell/dev-server/context';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '@keenwell/dev-server/databases';
import { startMailCatcher } from '@keenwell/dev-server/mail-catcher';
import { onTestFinished } from 'vitest';
import { ApiClient } from './client';
import { createUser } from './users';
import { waitUntil } from './wait';

/** Runs a file in `app/` as a child process, which is killed at the end of the test. */
export function spawnEntryPoint(fileName, environment, args = []) {
  const path = fileURLToPath(new URL(`../../app/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', path, ...args], {
    env: { PATH: process.env.PATH, ...environment },
  });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, getOutput: () => output, waitForExitCode: async () => (await exit)[0] };
}

/** Returns the settings of a new deployment, with its own database, media directory and SMTP server. */
export async function createDeployment() {
  const DATABASE_URL = getDatabaseUrl(`keenwell_test_${randomUUID().slice(0, 8)}`);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'keenwell-media-'));
  const mailCatcher = await startMailCatcher();
  await ensureDatabase(DATABASE_URL);
  onTestFinished(() =>
    Promise.all([mailCatcher.stop(), dropDatabase(DATABASE_URL), rm(MEDIA_DIR, { recursive: true })]),
  );
  return { ...DEV_SETTINGS, DATABASE_URL, MEDIA_DIR, SMTP_URL: mailCatcher.url, PORT: '0' };
}

/** Starts the production entry point. The result works as the `server` argument of the fixtures. */
export async function startProductionServer(settings) {
  const entryPoint = spawnEntryPoint('main.ts', settings);
  const url = await waitUntil(
    'the server to listen',
    () => {
      if (entryPoint.child.exitCode !== null) throw new Error(`The server exited: ${entryPoint.getOutput()}`);
      return /Keenwell listens at (\S+)/.exec(entryPoint.getOutput())?.[1];
    },
    60_000,
  );
  const server = {
    ...entryPoint,
    url,
    getNow: () => new Date().toISOString(),
    createUser: (role, profile) => createUser(server, role, profile),
  };
  return Object.assign(server, { anonymous: new ApiClient(server) });
}
