import type { List } from '@keenwell/domain/api/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from './Button';
import { Column } from './Layout';
import { getVisibleData, type QueryState, QueryView } from './QueryView';
import { SCROLL_PROPS, useRefreshControl, useScrollContentStyle } from './Screen';

/** Absent from a query that returns its whole list at once. */
interface Pagination {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

export type PagedQuery<Item> = QueryState<{ pages: List<Item>[] }> & Pagination;

export function listLoadedItems<Item>(query: PagedQuery<Item>): Item[] {
  return getVisibleData(query)?.pages.flatMap(({ items }) => items) ?? [];
}

export function ShowMoreButton({ query }: { query: Pagination }) {
  const { t } = useTranslation();
  if (!query.hasNextPage || !query.fetchNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={t('common.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

interface Props<Item> {
  query: QueryState<unknown> & Pagination;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list with the loading, failed and empty states of `query`, and a button for its next page. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  emptyState,
}: Props<Item>) {
  const hasHeader = Boolean(header) || Boolean(query.error) || !query.data;
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={useScrollContentStyle()}
      refreshControl={useRefreshControl(query.refetch)}
      ListHeaderComponent={
        hasHeader ? (
          <Column gap="gap">
            {header}
            <QueryView query={query} />
          </Column>
        ) : null
      }
      ListEmptyComponent={getVisibleData(query) ? emptyState : null}
      ListFooterComponent={<ShowMoreButton query={query} />}
    />
  );
}
