import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { useServices } from '../hooks/useServices';
import { useContentWidthStyle } from '../hooks/useSizes';
import { reportsApi } from '../store/endpoints/reports';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { noticeDismissed } from '../store/report-notice';
import { spacing } from '../theme';
import { useRouter } from './useRouter';

/** Shown above the tab bar, so that it never interrupts a test or a game. Also opens a tapped notification's report. */
export function ReportNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openScreen } = useRouter();
  const { localNotifier } = useServices();
  const contentStyle = useContentWidthStyle();
  const { reportId, isVisible } = useAppSelector(({ reportNotice }) => reportNotice);
  const isUnread = reportsApi.useGetUnreadReportsQuery().data?.items.some(({ id }) => id === reportId);
  useEffect(
    () => localNotifier.onReportOpened((id) => openScreen('SeniorReport', { reportId: id })),
    [localNotifier, openScreen],
  );
  if (!isVisible || !isUnread) return null;

  function openReport() {
    dispatch(noticeDismissed());
    openScreen('SeniorReport', { reportId });
  }

  return (
    <View style={[styles.notice, contentStyle]}>
      <Banner icon="mail-unread" message={t('reports.notice.title')}>
        <Button
          variant="secondary"
          label={t('reports.notice.later')}
          onPress={() => dispatch(noticeDismissed())}
        />
        <Button label={t('reports.notice.open')} onPress={openReport} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.small } });
