import type { Recommendation } from '@keenwell/domain/api/reports';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../../components/appearances';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/params';
import { reportsApi } from '../../../store/endpoints/reports';
import { PdfButton } from '../../reports/PdfButton';
import { ReportContent } from '../../reports/ReportContent';
import { WithdrawalBanner } from '../../reports/ReportStatus';
import { SuggestionActions } from '../goals/SuggestionActions';
import { useOwnGoals } from '../useSeniorData';
import { ReadAloudButton } from './ReadAloudButton';

export function SeniorReport({ route }: ScreenProps<'SeniorReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = reportsApi.useGetReportQuery(reportId);
  const [markReportRead, marking] = reportsApi.useMarkReportReadMutation();
  const footer = query.data?.status === 'sent' && !query.data.withdrawnAt && (
    <>
      <ErrorBanner error={marking.error} />
      <Button
        icon="checkmark"
        label={t('reports.markRead')}
        isBusy={marking.isLoading}
        onPress={() => void markReportRead(reportId)}
      />
    </>
  );
  return (
    <Screen title={t('titles.SeniorReport')} footer={footer}>
      <QueryView query={query}>
        {(report) =>
          report.withdrawnAt ? (
            <WithdrawalBanner report={report} />
          ) : (
            <>
              <ReportContent
                report={report}
                summaryAction={<ReadAloudButton report={report} />}
                renderActivityAction={(recommendation) => <AddAsGoal recommendation={recommendation} />}
              />
              <PdfButton report={report} />
              {report.status === 'read' && <Banner tone="good" message={t('reports.markedRead')} />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function AddAsGoal({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation();
  const [addAsGoal, addition] = reportsApi.useAddRecommendationAsGoalMutation();
  const goalId = recommendation.addedAsGoalId ?? addition.data?.id;
  const goals = useOwnGoals().data?.items;
  const goal = goals?.find(({ id }) => id === goalId) ?? addition.data;
  if (!goalId) {
    return (
      <>
        <ErrorBanner error={addition.error} />
        <Button
          variant="secondary"
          icon="add"
          label={t('reports.addAsGoal')}
          isBusy={addition.isLoading}
          onPress={() => void addAsGoal(recommendation.id)}
        />
      </>
    );
  }
  if (!goal)
    return goals ? <Pill {...STATUS_APPEARANCES.inactive} label={t('goals.statuses.archived')} /> : null;
  if (goal.status === 'active') return <Pill {...STATUS_APPEARANCES.done} label={t('reports.inGoals')} />;
  if (goal.status !== 'suggested')
    return <Pill {...STATUS_APPEARANCES.inactive} label={t(`goals.statuses.${goal.status}`)} />;
  return (
    <>
      <Banner icon="sparkles" title={t('goals.statuses.suggested')} message={t('reports.acceptQuestion')} />
      <SuggestionActions goal={goal} />
    </>
  );
}
