import { sendNotificationMail } from '../../services/accounts/notifications';
import type { Job } from '../job';

const sendAlertMail: Job<{ caregiverId: string; alertId: string }> = {
  name: 'send_alert_mail',
  run: (context, { caregiverId }) =>
    sendNotificationMail(context, caregiverId, 'alertMail', {
      subject: 'Someone in your care needs attention',
      text: `There is a new alert for one of your seniors. Open Keenwell to see it:\n\n${context.settings.PUBLIC_URL}/app/`,
    }),
};

export default sendAlertMail;
