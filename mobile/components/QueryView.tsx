import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasStatus, isPermanentError } from '../services/http';
import { colors, spacing } from '../theme';
import { ErrorBanner } from './Banner';

export interface QueryState<Data> {
  data?: Data | undefined;
  error?: unknown;
  refetch: () => unknown;
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.action}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

/** Cached data stays visible under an error banner, except after a 403: revoked data is never shown. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasStatus(error, 403) ? undefined : data;
}

/** Renders the loading, failed and offline states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children?: (data: Data) => ReactNode;
}) {
  const data = getVisibleData(query);
  if (data === undefined && !query.error) return <Spinner />;
  return (
    <>
      <ErrorBanner error={query.error} onRetry={isPermanentError(query.error) ? undefined : query.refetch} />
      {data !== undefined && children?.(data)}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: 2 * spacing.gap } });
