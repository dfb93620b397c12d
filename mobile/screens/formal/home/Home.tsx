import type { CaseloadRow } from '@keenwell/domain/api/caseload';
import { normalizeText } from '@keenwell/domain/normalization';
import { compareCaseloadRows } from '@keenwell/domain/tracking/triage';
import { use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { Page, SCROLL_PROPS, useRefreshControl } from '../../../components/Screen';
import { BandStatusBar } from '../../../components/ScreenHeader';
import { useNow } from '../../../hooks/useNow';
import { useContentWidthStyle } from '../../../hooks/useSizes';
import { SidePaneContext } from '../../../navigation/panes';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { spacing } from '../../../theme';
import { ConfirmEmailPrompt } from '../../account/ConfirmEmailPrompt';
import { InviteCodeCard } from '../../account/InviteCodeCard';
import { LinkingSteps } from '../../account/LinkingSteps';
import { CaseloadCard } from './CaseloadCard';
import { CASELOAD_FILTERS, type CaseloadFilter, CaseloadHeader } from './CaseloadHeader';
import { useStableOrder } from './useStableOrder';

export function FormalHome() {
  const query = caseloadApi.useGetCaseloadQuery();
  const selectedSeniorId = use(SidePaneContext)?.seniorId;
  const now = useNow();
  const contentStyle = useContentWidthStyle();
  const [filter, setFilter] = useState<CaseloadFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const rows = useMemo(() => Object.values(query.data ?? {}).sort(compareCaseloadRows), [query.data]);

  const listName = searchText === null ? filter : 'search';
  const searchWords = normalizeText(searchText ?? '').split(' ');
  const matchesSearch = (row: CaseloadRow) =>
    searchWords.every((word) => normalizeText(row.displayName).includes(word));
  const matchingIds = rows
    .filter(listName === 'search' ? matchesSearch : CASELOAD_FILTERS[listName])
    .map(({ id }) => id);
  const { displayedIds, interactionHandlers } = useStableOrder(matchingIds, `${filter} ${searchText}`);

  const header = (
    <>
      <CaseloadHeader
        rows={rows}
        filter={filter}
        onFilterChange={setFilter}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      {(query.error || !query.data) && (
        <View style={[styles.item, contentStyle]}>
          <QueryView query={query} />
        </View>
      )}
    </>
  );
  const footer = (
    <Column gap="gap" style={[styles.item, styles.footer, contentStyle]}>
      {query.data && displayedIds.length === 0 && (
        <EmptyCaseload reason={rows.length === 0 ? 'all' : listName} />
      )}
      <ConfirmEmailPrompt />
    </Column>
  );
  return (
    <Page>
      <BandStatusBar />
      <Column isFlexible {...interactionHandlers}>
        <FlatList
          {...SCROLL_PROPS}
          data={displayedIds.flatMap((id) => query.data?.[id] ?? [])}
          initialNumToRender={8}
          windowSize={7}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          refreshControl={useRefreshControl(query.refetch)}
          renderItem={({ item }) => (
            <View style={[styles.item, contentStyle]}>
              <CaseloadCard row={item} now={now} isSelected={item.id === selectedSeniorId} />
            </View>
          )}
        />
      </Column>
    </Page>
  );
}

function EmptyCaseload({ reason }: { reason: CaseloadFilter | 'search' }) {
  const { t } = useTranslation();
  if (reason !== 'all')
    return (
      <EmptyState
        icon={reason === 'search' ? 'search' : 'checkmark-done'}
        title={t(`caseload.empty.${reason}`)}
      />
    );
  return (
    <>
      <InviteCodeCard />
      <LinkingSteps />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
  footer: { paddingBottom: spacing.gap },
});
