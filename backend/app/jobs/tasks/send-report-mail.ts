import { sendNotificationMail } from '../../services/accounts/notifications';
import type { Job } from '../job';

const sendReportMail: Job<{ seniorId: string; reportId: string }> = {
  name: 'send_report_mail',
  run: (context, { seniorId, reportId }) =>
    sendNotificationMail(context, seniorId, 'reportMail', {
      subject: 'You have a new report in Keenwell',
      text: `A new report is waiting for you. Open Keenwell to read it:\n\n${context.settings.PUBLIC_URL}/app/reports/${reportId}`,
    }),
};

export default sendReportMail;
