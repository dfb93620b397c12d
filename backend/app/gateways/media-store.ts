import { mkdirSync } from 'node:fs';
import { opendir, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Instant } from '@keenwell/domain/calendar';

export interface MediaStore {
  /** Absolute path. Every server process must see the same files in it. */
  directory: string;
  getPath(fileName: string): string;
  /** Writes each chunk before it requests the next. Resolves once the content is flushed to disk. */
  writeFile(fileName: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFilesOlderThan(time: Instant): AsyncIterable<string>;
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  const directory = resolve(mediaDirectory);
  const getPath = (fileName: string) => join(directory, fileName);
  mkdirSync(directory, { recursive: true });
  return {
    directory,
    getPath,
    writeFile: (fileName, chunks) => writeFile(getPath(fileName), chunks, { flush: true }),
    deleteFile: (fileName) => rm(getPath(fileName), { force: true }),
    async *listFilesOlderThan(time) {
      for await (const entry of await opendir(directory)) {
        const stats = await stat(getPath(entry.name)).catch(() => undefined);
        if (stats?.isFile() && stats.mtimeMs < Date.parse(time)) yield entry.name;
      }
    },
  };
}
