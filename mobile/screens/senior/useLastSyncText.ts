import { getLater } from '@keenwell/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { formatTimeAgo } from '../../i18n/dates';
import { resultsApi } from '../../store/endpoints/results';
import { useAppSelector } from '../../store/hooks';

/** Describes the latest sync of this device or any other. Returns `undefined` if there has been none. */
export function useLastSyncText(): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const { lastSyncAt, isDenied } = useAppSelector(({ wearable }) => wearable);
  const days = resultsApi.useGetRecentActivityQuery(useCurrentUser().id).data?.items ?? [];
  const latestSyncAt = days.map(({ syncedAt }) => syncedAt).reduce(getLater, lastSyncAt ?? '');
  if (isDenied) return t('wearable.deniedTitle');
  return latestSyncAt ? t('wearable.synced', { time: formatTimeAgo(latestSyncAt, now) }) : undefined;
}
