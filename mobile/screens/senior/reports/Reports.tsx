import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { listLoadedItems, PagedList } from '../../../components/PagedList';
import { Page } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { formatLongDate } from '../../../i18n/dates';
import type { ScreenProps } from '../../../navigation/params';
import { reportsApi } from '../../../store/endpoints/reports';
import { ReportStatusPill } from '../../reports/ReportStatus';

export function SeniorReports({ navigation }: ScreenProps<'SeniorReports'>) {
  const { t } = useTranslation();
  const query = reportsApi.useGetReportsInfiniteQuery({});
  return (
    <Page>
      <ScreenHeader title={t('titles.SeniorReports')} />
      <PagedList
        query={query}
        items={listLoadedItems(query)}
        emptyState={
          <EmptyState icon="document-text" title={t('reports.empty')} message={t('reports.emptyHint')} />
        }
        renderItem={(report) => (
          <LinkCard
            icon="document-text"
            tone="action"
            title={formatLongDate(report.updatedAt)}
            subtitle={t('reports.from', { name: report.authorName })}
            onPress={() => navigation.push('SeniorReport', { reportId: report.id })}
          >
            <ReportStatusPill report={report} />
          </LinkCard>
        )}
      />
    </Page>
  );
}
