import { calculateSum } from '@keenwell/domain/numbers';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { Banner } from '../../components/Banner';
import { LinkCard } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useRouter } from '../../navigation/useRouter';
import { api } from '../../store/api';
import { matchingApi } from '../../store/endpoints/matching';
import { sharingApi } from '../../store/endpoints/sharing';
import { useAppDispatch } from '../../store/hooks';
import { ConfirmEmailPrompt } from '../account/ConfirmEmailPrompt';
import { InviteCodeCard } from '../account/InviteCodeCard';
import { LinkingSteps } from '../account/LinkingSteps';
import { SharedSeniorCard } from './SharedSeniorCard';

export function InformalHome() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openScreen, openTab } = useRouter();
  const query = sharingApi.useGetSharedSeniorsQuery();
  const unreadCount = calculateSum(
    matchingApi.useGetThreadsQuery().data?.items.map((thread) => thread.unreadCount) ?? [],
  );
  return (
    <Screen
      isTab
      title={t('titles.InformalHome')}
      onRefresh={() => dispatch(api.util.invalidateTags(['Links', 'Senior', 'Threads']))}
    >
      {unreadCount > 0 && (
        <LinkCard
          {...STATUS_APPEARANCES.unread}
          title={t('chat.unread', { count: unreadCount })}
          onPress={() => openScreen('Threads')}
        />
      )}
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((senior) => <SharedSeniorCard key={senior.id} senior={senior} />)
          ) : (
            <>
              <Banner
                {...STATUS_APPEARANCES.notShared}
                title={t('informalHome.notShared')}
                message={t('informalHome.nobody')}
              />
              <InviteCodeCard />
              <LinkingSteps />
            </>
          )
        }
      </QueryView>
      <LinkCard
        icon="people"
        tone="people"
        title={t('titles.Community')}
        subtitle={t('more.Community')}
        onPress={() => openTab('CommunityTab')}
      />
      <LinkCard
        icon="hand-left"
        tone="good"
        title={t('titles.Matching')}
        subtitle={t('matching.tagline')}
        onPress={() => openTab('Matching')}
      />
      <ConfirmEmailPrompt />
    </Screen>
  );
}
