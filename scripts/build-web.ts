// Usage: tsx scripts/build-web.ts PROJECT_DIRECTORY OUTPUT_DIRECTORY

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp } from './expo-cli';
import { subsetIconFont } from './icon-font';

/** The toast library adds more icon fonts, which the app never requests. */
const COMPRESSED_FILES = /\.js$|(Ionicons|Atkinson).*\.ttf$/;

/** The server sends these files to browsers that accept their encoding. */
async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

const [projectDirectory = '', outputDirectory = ''] = process.argv.slice(2);
console.log(`Building ${projectDirectory} into ${outputDirectory}`);
await exportApp(projectDirectory, ['--platform', 'web', '--output-dir', resolve(outputDirectory)]);
const paths = await readdir(outputDirectory, { recursive: true });
for (const path of paths.filter((path) => /Ionicons.*\.ttf$/.test(path)))
  await subsetIconFont(join(outputDirectory, path));
await Promise.all(
  paths
    .filter((path) => COMPRESSED_FILES.test(path))
    .map((path) => writeCompressedCopies(join(outputDirectory, path))),
);
