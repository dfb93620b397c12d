import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const GLYPH_MAP = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
) as Record<string, number>;
const SOURCE_DIRECTORIES = ['mobile/components', 'mobile/navigation', 'mobile/screens', 'domain/games'];

async function readSources(directory: string): Promise<string[]> {
  const paths = (await readdir(directory, { recursive: true })).filter((path) => /\.tsx?$/.test(path));
  return Promise.all(paths.map((path) => readFile(join(directory, path), 'utf8')));
}

/** Reduces the font at `path` to the icons whose name is a string literal in the app's source. */
export async function subsetIconFont(path: string): Promise<void> {
  const source = (await Promise.all(SOURCE_DIRECTORIES.map(readSources))).flat().join('\n');
  const stringLiterals = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const codePoints = Object.entries(GLYPH_MAP)
    .filter(([name]) => stringLiterals.has(name))
    .map(([, codePoint]) => codePoint);
  await writeFile(
    path,
    await subsetFont(await readFile(path), String.fromCodePoint(...codePoints), { targetFormat: 'truetype' }),
  );
}
