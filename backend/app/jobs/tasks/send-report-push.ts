import { sendReportNotice } from '../../services/accounts/notifications';
import type { Job } from '../job';

const sendReportPush: Job<{ seniorId: string; reportId: string }> = {
  name: 'send_report_push',
  run: (context, { seniorId, reportId }) =>
    sendReportNotice(context, seniorId, {
      title: 'A new report',
      body: 'Open Keenwell to read it.',
      reportId,
    }),
};

export default sendReportPush;
