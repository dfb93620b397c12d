import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keenwell uses none of Expo's hosted services, so the CLI never needs a network or an account. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function exportApp(projectDirectory: string, args: string[]): Promise<void> {
  const [exitCode] = (await once(spawnExpo(projectDirectory, ['export', ...args]), 'exit')) as [
    number | null,
  ];
  if (exitCode !== 0) throw new Error(`expo export in ${projectDirectory} exited with code ${exitCode}`);
}
