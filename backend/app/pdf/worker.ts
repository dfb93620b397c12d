// The entry point of the child process that `PdfRenderer` starts.

import type { Report } from '@keenwell/domain/api/reports';
import { worker } from 'workerpool';
import { buildReportPdf } from './report-document';

worker({ renderReport: async (report: Report) => (await buildReportPdf(report)).toString('base64') });
