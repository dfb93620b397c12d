import { readdir } from 'node:fs/promises';

/** The default export of every file in a folder. */
export async function loadFolder<Export>(folder: URL): Promise<Export[]> {
  const loaded: Export[] = [];
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.ts')).sort()) {
    loaded.push(((await import(new URL(name, folder).href)) as { default: Export }).default);
  }
  return loaded;
}
