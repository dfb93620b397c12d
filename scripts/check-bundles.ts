// Exports the production app for web, iOS and Android, and fails if a source map lists a dev or test file.

import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { exportApp } from './expo-cli';

const OUTPUT_DIRECTORY = resolve('mobile/dist/all');
const NON_PRODUCT_PATH = /(^|\/)(dev|test|bench)\//;

/** One file that each platform's bundle must contain, which shows that its source map was really read. */
const EXPECTED_SOURCES = {
  web: 'health-store.ts',
  ios: 'health-store.ios.ts',
  android: 'health-store.android.ts',
};

async function listProjectSources(platform: string): Promise<string[]> {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources: string[] = [];
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.map'))) {
    sources.push(
      ...(JSON.parse(await readFile(join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
  }
  return sources.filter((source) => !source.includes('node_modules'));
}

await exportApp('mobile', [
  '--platform',
  'all',
  '--source-maps',
  '--no-bytecode',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
for (const [platform, expectedSource] of Object.entries(EXPECTED_SOURCES)) {
  const sources = await listProjectSources(platform);
  assert.ok(
    sources.some((source) => source.endsWith(expectedSource)),
    `The ${platform} bundle lacks ${expectedSource}`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCT_PATH.test(source)),
    [],
  );
  console.log(
    `ok: the ${platform} bundle has ${sources.length} project files, none from dev/, test/ or bench/`,
  );
}
