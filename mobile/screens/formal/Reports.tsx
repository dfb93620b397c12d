import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { listLoadedItems, PagedList } from '../../components/PagedList';
import { Page } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Caption } from '../../components/Text';
import { useContentWidthStyle } from '../../hooks/useSizes';
import { formatShortDate } from '../../i18n/dates';
import { useRouter } from '../../navigation/useRouter';
import { reportsApi } from '../../store/endpoints/reports';
import { spacing } from '../../theme';
import { ReportStatusPill } from '../reports/ReportStatus';
import { useDueReports } from './useDueReports';

const LISTS = ['due', 'draft', 'sent', 'overdue'] as const;
type ListName = (typeof LISTS)[number];

export function FormalReports() {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ListName>('due');
  return (
    <Page>
      <ScreenHeader isTab title={t('titles.FormalReports')} />
      <View style={[styles.selector, useContentWidthStyle()]}>
        <SegmentedControl
          label={t('titles.FormalReports')}
          options={LISTS.map((value) => ({ value, label: t(`formalReports.lists.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      </View>
      {listName === 'due' ? <DueList /> : <ReportHeaderList key={listName} filter={listName} />}
    </Page>
  );
}

function DueList() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const query = useDueReports();
  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      emptyState={<EmptyState icon="checkmark-done" title={t('formalReports.empty.due')} />}
      renderItem={({ id, displayName, reportDueOn }) => (
        <LinkCard
          icon="create"
          tone="action"
          title={displayName}
          subtitle={t('formalReports.dueSince', { date: formatShortDate(reportDueOn) })}
          onPress={() => openScreen('ReportEditor', { seniorId: id })}
        />
      )}
    />
  );
}

function ReportHeaderList({ filter }: { filter: Exclude<ListName, 'due'> }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const query = reportsApi.useGetReportsInfiniteQuery({ filter });
  return (
    <PagedList
      query={query}
      items={listLoadedItems(query)}
      header={filter === 'overdue' && <Caption>{t('formalReports.overdueExplanation')}</Caption>}
      emptyState={<EmptyState icon="document-text" title={t(`formalReports.empty.${filter}`)} />}
      renderItem={(report) => (
        <LinkCard
          icon="document-text"
          tone="action"
          title={report.seniorName}
          subtitle={t(filter === 'draft' ? 'formalReports.editedOn' : 'formalReports.sentOn', {
            date: formatShortDate(report.updatedAt),
          })}
          onPress={() =>
            filter === 'draft'
              ? openScreen('ReportEditor', { seniorId: report.seniorId })
              : openScreen('FormalReport', { reportId: report.id })
          }
        >
          <ReportStatusPill report={report} />
        </LinkCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
