import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PersonHeader } from '../../components/PersonHeader';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { matchingApi } from '../../store/endpoints/matching';
import { getListingTitle } from './ListingSummary';

export function Threads({ navigation }: ScreenProps<'Threads'>) {
  const { t } = useTranslation();
  const query = matchingApi.useGetThreadsQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('titles.Threads')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 && (
            <EmptyState
              icon="chatbubbles"
              tone="people"
              title={t('chat.empty')}
              message={t('chat.emptyHint')}
            />
          )
        }
      </QueryView>
      {query.data?.items.map(({ threadId, partnerName, listing, lastMessage, unreadCount }) => (
        <Card key={threadId} onPress={() => navigation.push('Chat', { threadId })}>
          <PersonHeader name={partnerName} subtitle={getListingTitle(listing)}>
            <Icon name="chevron-forward" />
          </PersonHeader>
          {lastMessage && <Text numberOfLines={2}>{lastMessage}</Text>}
          {unreadCount > 0 && (
            <Pill {...STATUS_APPEARANCES.unread} label={t('chat.unread', { count: unreadCount })} />
          )}
        </Card>
      ))}
    </Screen>
  );
}
