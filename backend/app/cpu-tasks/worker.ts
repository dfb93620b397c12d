// The entry point of the child processes that `createCpuTaskPool` starts.

import type { Report } from '@keenwell/domain/api/reports';
import { worker } from 'workerpool';
import type { ImageConversion } from '../services/media/images';

// Dynamic imports, so that a process loads only the libraries of the tasks that it runs.
worker({
  async renderReportPdf(report: Report) {
    const { buildReportPdf } = await import('../pdf/report-document');
    return (await buildReportPdf(report)).toString('base64');
  },
  async convertImage(conversion: ImageConversion) {
    const { convertImage } = await import('../services/media/images');
    await convertImage(conversion);
  },
});
