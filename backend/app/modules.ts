import { readdir } from 'node:fs/promises';

/** Imports every `.ts` file in `directory`, in name order, and returns the default exports. */
export async function importDefaultExports<Export>(directory: URL): Promise<Export[]> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.ts')).sort();
  const defaultExports: Export[] = [];
  for (const fileName of fileNames) {
    const module = (await import(new URL(fileName, directory).href)) as { default: Export };
    defaultExports.push(module.default);
  }
  return defaultExports;
}
