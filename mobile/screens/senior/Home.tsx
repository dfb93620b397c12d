import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCOPE_APPEARANCES, STATUS_APPEARANCES } from '../../components/appearances';
import { LinkCard } from '../../components/Card';
import { Page, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServices } from '../../hooks/useServices';
import { loadOtherScreens } from '../../navigation/routes';
import { useRouter } from '../../navigation/useRouter';
import { api, TAG_TYPES } from '../../store/api';
import { reportsApi } from '../../store/endpoints/reports';
import { sharingApi } from '../../store/endpoints/sharing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncWearable } from '../../store/wearable';
import { spacing } from '../../theme';
import { ConfirmEmailPrompt } from '../account/ConfirmEmailPrompt';
import { TodayCard } from './TodayCard';
import { useOwnTests } from './useSeniorData';

/** Neither the date nor the time of day is shown here, because they would answer the orientation test. */
export function SeniorHome() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayName } = useCurrentUser();
  const { top } = useSafeAreaInsets();
  // Downloads the remaining screens now, so that they open offline in a browser too. A failure is retried on use.
  useEffect(() => void loadOtherScreens().catch(() => undefined), []);

  function refreshAll() {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    return dispatch(syncWearable());
  }

  return (
    <Page>
      <View style={{ height: top + spacing.small }} />
      <ScrollContent onRefresh={refreshAll}>
        <Wordmark />
        <Text variant="title" headingLevel={1}>
          {t('seniorHome.greeting', { name: displayName })}
        </Text>
        <TodayCard />
        <HomeLinks />
        <SetupLinks />
      </ScrollContent>
    </Page>
  );
}

function HomeLinks() {
  const { t } = useTranslation();
  const { openScreen, openTab } = useRouter();
  const pendingCount = useAppSelector(({ outbox }) => outbox.length);
  const unread = reportsApi.useGetUnreadReportsQuery(undefined, { refetchOnMountOrArgChange: true }).data;
  const dueTests = useOwnTests().data?.schedule.filter(({ isDue }) => isDue) ?? [];
  const latestReport = unread?.items[0];
  return (
    <>
      {latestReport && (
        <LinkCard
          {...STATUS_APPEARANCES.unread}
          title={t('seniorHome.newReports', { count: unread.unreadCount })}
          subtitle={t('reports.from', { name: latestReport.authorName })}
          onPress={() =>
            unread.unreadCount === 1
              ? openScreen('SeniorReport', { reportId: latestReport.id })
              : openScreen('SeniorReports')
          }
        />
      )}
      {dueTests.length > 0 && (
        <LinkCard
          {...SCOPE_APPEARANCES.tests}
          title={t('seniorHome.testsDue', { count: dueTests.length })}
          subtitle={dueTests.map(({ testType }) => t(`tests.names.${testType}`)).join(', ')}
          onPress={() => openTab('Tests')}
        />
      )}
      <LinkCard
        {...SCOPE_APPEARANCES.games}
        title={t('seniorHome.play')}
        subtitle={t('seniorHome.playHint')}
        onPress={() => openTab('Games')}
      />
      {unread && !latestReport && (
        <LinkCard
          icon="document-text"
          tone="action"
          title={t('titles.SeniorReports')}
          subtitle={t('seniorHome.noNewReports')}
          onPress={() => openScreen('SeniorReports')}
        />
      )}
      {pendingCount > 0 && (
        <LinkCard
          icon="cloud-upload"
          tone="watch"
          title={t('pending.count', { count: pendingCount })}
          subtitle={t('pending.savedHere')}
          onPress={() => openScreen('PendingUploads')}
        />
      )}
    </>
  );
}

function SetupLinks() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const { localNotifier } = useServices();
  const caregivers = sharingApi.useGetLinkedCaregiversQuery().data?.items;
  const invitationCount = sharingApi.useGetInvitationsQuery().data?.items.length ?? 0;
  const canReceiveReports = caregivers?.some(({ role }) => role === 'formal');
  useEffect(() => {
    if (canReceiveReports) void localNotifier.requestPermission();
  }, [canReceiveReports, localNotifier]);
  return (
    <>
      {invitationCount > 0 && (
        <LinkCard
          icon="person-add"
          tone="people"
          title={t('seniorHome.invitations', { count: invitationCount })}
          subtitle={t('seniorHome.invitationHint')}
          onPress={() => openScreen('Sharing')}
        />
      )}
      {caregivers?.length === 0 && invitationCount === 0 && (
        <LinkCard
          icon="people"
          tone="people"
          title={t('titles.AddCaregiver')}
          subtitle={t('seniorHome.addCaregiverHint')}
          onPress={() => openScreen('Sharing')}
        />
      )}
      <ConfirmEmailPrompt />
    </>
  );
}
