import type { NotificationSettings } from '@keenwell/domain/api/accounts';
import type { ReportList } from '@keenwell/domain/api/reports';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { ApiError } from '../services/http';
import { getUserKey, readJson, writeJson } from '../services/storage';
import type { AppThunk } from './store';

export const reportNoticeSlice = createSlice({
  name: 'reportNotice',
  initialState: { reportId: '', isVisible: false },
  reducers: {
    reportAnnounced: (_state, { payload }: PayloadAction<string>) => ({ reportId: payload, isVisible: true }),
    noticeDismissed: (state) => ({ ...state, isVisible: false }),
  },
});
export const { noticeDismissed } = reportNoticeSlice.actions;

/** Shows a banner and a local notification for the senior's newest unread report, once per report and device. */
export function announceNewReport(): AppThunk {
  return async (dispatch, getState, { dataClient, localNotifier }) => {
    const { user } = getState().session;
    if (user?.role !== 'senior') return;
    const storageKey = getUserKey(user.id, 'lastAnnouncedReportTime');
    try {
      const [report] = (
        await dataClient.sendRequest<ReportList>({ path: '/reports', query: { filter: 'unread' } })
      ).items;
      if (!report || report.updatedAt <= ((await readJson<string>(storageKey)) ?? '')) return;
      const settings = await dataClient.sendRequest<NotificationSettings>({ path: '/me/notifications' });
      await writeJson(storageKey, report.updatedAt);

      const { session, reportNotice } = getState();
      if (!settings.reportNotice || session.user !== user || reportNotice.reportId === report.id) return;
      dispatch(reportNoticeSlice.actions.reportAnnounced(report.id));
      await localNotifier.showNotification({
        title: t('reports.notice.title'),
        body: t('reports.notice.body'),
        reportId: report.id,
      });
    } catch (error) {
      // The next reconnect or background sync checks again.
      if (!(error instanceof ApiError)) throw error;
    }
  };
}
