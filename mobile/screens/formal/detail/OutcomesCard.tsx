import type { SeniorOverview } from '@keenwell/domain/api/caseload';
import { isReportDue } from '@keenwell/domain/tracking/triage';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { listLoadedItems } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Caption, Heading, Text } from '../../../components/Text';
import { formatLongDate, formatShortDate } from '../../../i18n/dates';
import { useRouter } from '../../../navigation/useRouter';
import { reportsApi } from '../../../store/endpoints/reports';
import { ReportStatusPill } from '../../reports/ReportStatus';
import { OutcomeList } from '../OutcomeList';

const LISTED_REPORT_COUNT = 3;

export function OutcomesCard({ senior }: { senior: SeniorOverview }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const seniorId = senior.id;
  const query = reportsApi.useGetReportOutcomesQuery(seniorId);
  const reportsQuery = reportsApi.useGetReportsInfiniteQuery({ seniorId });
  const reports = listLoadedItems(reportsQuery).slice(0, LISTED_REPORT_COUNT);
  return (
    <Card label={t('titles.FormalReports')}>
      <QueryView query={query}>
        {(outcomes) =>
          outcomes.report ? <OutcomeList outcomes={outcomes} /> : <Heading>{t('reports.empty')}</Heading>
        }
      </QueryView>
      <Caption>
        {t(isReportDue(senior) ? 'formalReports.dueSince' : 'formalReports.nextDue', {
          date: formatLongDate(senior.reportDueOn),
        })}
      </Caption>
      {reports.length > 0 && (
        <Column gap="none">
          {reports.map((report) => (
            <LinkRow
              key={report.id}
              onPress={() =>
                report.status === 'draft'
                  ? openScreen('ReportEditor', { seniorId })
                  : openScreen('FormalReport', { reportId: report.id })
              }
            >
              <Text>{`${formatShortDate(report.updatedAt)} · ${report.authorName}`}</Text>
              <ReportStatusPill report={report} />
            </LinkRow>
          ))}
        </Column>
      )}
    </Card>
  );
}
