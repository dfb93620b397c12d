import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Report } from '@keenwell/domain/api/reports';
import { pool } from 'workerpool';

const TSX_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Font layout is CPU-bound and would block the event loop, so PDFs are built in a child process, started on first use. */
export class PdfRenderer {
  readonly #pool = pool(fileURLToPath(new URL('./worker.ts', import.meta.url)), {
    maxWorkers: 1,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', TSX_LOADER_URL] },
  });

  async renderReport(report: Report): Promise<Buffer> {
    const base64 = (await this.#pool.exec('renderReport', [report])) as string;
    return Buffer.from(base64, 'base64');
  }

  async close(): Promise<void> {
    await this.#pool.terminate();
  }
}
