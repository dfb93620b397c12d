import type { ReportHeader } from '@keenwell/domain/api/reports';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { DialogButton } from '../../components/Dialog';
import { ReasonDialog } from '../../components/forms/ReasonDialog';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { SizesContext } from '../../hooks/useSizes';
import type { ScreenProps } from '../../navigation/params';
import { reportsApi } from '../../store/endpoints/reports';
import { useAppSelector } from '../../store/hooks';
import { getSizes } from '../../theme';
import { PdfButton } from '../reports/PdfButton';
import { ReportContent } from '../reports/ReportContent';
import { ReportStatusPill, WithdrawalBanner } from '../reports/ReportStatus';
import { useDueReports } from './useDueReports';

/** The preview of a draft, with Send, or a sent report. */
export function FormalReport({ route, navigation }: ScreenProps<'FormalReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = reportsApi.useGetReportQuery(reportId);
  const [sendReport, { isSuccess: wasJustSent }] = reportsApi.useSendReportMutation();
  const seniorSizes = getSizes(
    'senior',
    useAppSelector(({ preferences }) => preferences.textSize),
  );
  const name = query.data?.seniorName ?? '';
  const isDraft = query.data?.status === 'draft' && !wasJustSent;

  const sending = useAction(async () => {
    await sendReport(reportId).unwrap();
    // A sent report cannot be edited, so Back must not return to the editor.
    navigation.dispatch((state) => {
      const routes = state.routes.filter((other) => other.name !== 'ReportEditor');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  });

  const sendFooter = (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        icon="send"
        label={t('formalReports.sendTo', { name })}
        isBusy={sending.isRunning}
        onPress={sending.run}
      />
    </>
  );
  return (
    <Screen
      title={t(isDraft ? 'editor.preview' : 'titles.FormalReport')}
      subtitle={name}
      scrollResetKey={String(wasJustSent)}
      footer={
        isDraft
          ? sendFooter
          : wasJustSent && <NextReportButtons navigation={navigation} sentSeniorId={query.data?.seniorId} />
      }
    >
      <QueryView query={query}>
        {(report) => (
          <Column gap="gap" style={[styles.content, { maxWidth: seniorSizes.contentWidth }]}>
            {isDraft && <Banner icon="eye" message={t('formalReports.previewExplanation', { name })} />}
            {wasJustSent && <Banner tone="good" message={t('formalReports.sent', { name })} />}
            {report.withdrawnAt && <WithdrawalBanner report={report} />}
            {report.status !== 'draft' && <ReportStatusPill report={report} />}
            <SizesContext value={seniorSizes}>
              <ReportContent report={report} />
            </SizesContext>
            <PdfButton report={report} />
            <WithdrawButton report={report} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

function NextReportButtons({
  navigation,
  sentSeniorId,
}: Pick<ScreenProps<'FormalReport'>, 'navigation'> & { sentSeniorId: string | undefined }) {
  const { t } = useTranslation();
  const nextSenior = useDueReports().data?.find(({ id }) => id !== sentSeniorId);
  return (
    <ButtonRow>
      <Button
        variant={nextSenior ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
      {nextSenior && (
        <Button
          label={t('formalReports.next', { name: nextSenior.displayName })}
          onPress={() => navigation.replace('ReportEditor', { seniorId: nextSenior.id })}
        />
      )}
    </ButtonRow>
  );
}

function WithdrawButton({
  report: { id, status, authorId, withdrawnAt, seniorName },
}: {
  report: ReportHeader;
}) {
  const { t } = useTranslation();
  const [withdrawReport] = reportsApi.useWithdrawReportMutation();
  const isAuthor = authorId === useCurrentUser().id;
  if (!isAuthor || status === 'draft' || withdrawnAt) return null;
  return (
    <DialogButton
      variant="danger"
      label={t('formalReports.withdraw')}
      renderDialog={(onClose) => (
        <ReasonDialog
          title={t('formalReports.withdrawTitle')}
          hint={t('formalReports.withdrawHint', { name: seniorName })}
          submitLabel={t('formalReports.withdraw')}
          onSubmit={(reason) => withdrawReport({ id, reason }).unwrap()}
          onClose={onClose}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { width: '100%', alignSelf: 'center' } });
