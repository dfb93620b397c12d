import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { LocalNotifier } from './types';

const CHANNEL_ID = 'reports';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const localNotifier: LocalNotifier = {
  async requestPermission() {
    // Android 13 shows the permission dialog only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('titles.SeniorReports'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { status } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.UNDETERMINED) await Notifications.requestPermissionsAsync();
  },
  async showNotification({ title, body, reportId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: reportId,
      content: { title, body, data: { reportId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  onReportOpened(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const reportId = response?.notification.request.content.data?.reportId;
      if (typeof reportId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(reportId);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
