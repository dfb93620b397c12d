import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Report } from '@keenwell/domain/api/reports';
import { pool as createPool } from 'workerpool';
import type { ImageConversion } from '../services/media/images';

const TSX_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const TASK_TIMEOUT_MS = 60_000;

/** Work that would block the event loop. It runs in child processes, which start on first use. */
export interface CpuTaskPool {
  renderReportPdf(report: Report): Promise<Buffer>;
  convertImage(conversion: ImageConversion): Promise<void>;
  close(): void;
}

export function createCpuTaskPool(): CpuTaskPool {
  const pool = createPool(fileURLToPath(new URL('./worker.ts', import.meta.url)), {
    maxWorkers: 2,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', TSX_LOADER_URL] },
  });
  return {
    async renderReportPdf(report) {
      const base64 = (await pool.exec('renderReportPdf', [report]).timeout(TASK_TIMEOUT_MS)) as string;
      return Buffer.from(base64, 'base64');
    },
    async convertImage(conversion) {
      await pool.exec('convertImage', [conversion]).timeout(TASK_TIMEOUT_MS);
    },
    close() {
      // Not awaited: the promise never settles if a worker has already exited, as it has after Ctrl-C.
      void pool.terminate();
    },
  };
}
