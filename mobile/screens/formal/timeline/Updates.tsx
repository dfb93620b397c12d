import type { Instant } from '@keenwell/domain/calendar';
import { useNavigationState } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SidePaneContext } from '../../../navigation/panes';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { ConnectionPill } from '../ConnectionPill';
import { EventList } from './EventList';

export function Updates() {
  const { t } = useTranslation();
  const isInSidePane = use(SidePaneContext) !== null;
  return (
    <Page>
      <ScreenHeader isTab title={t('titles.Updates')} actions={<ConnectionPill />} />
      {isInSidePane ? <UpdateFeed /> : <FocusedUpdateFeed />}
    </Page>
  );
}

/** A tab stays mounted while another one is selected. The feed must not, or it would mark unseen events as seen. */
function FocusedUpdateFeed() {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Updates');
  return isSelected ? <UpdateFeed /> : null;
}

function UpdateFeed() {
  const query = caseloadApi.useGetUpdatesInfiniteQuery();
  const [markUpdatesSeen] = caseloadApi.useMarkUpdatesSeenMutation();
  const firstPage = query.data?.pages[0];
  const newestEventTime = firstPage?.items[0]?.occurredAt;
  // Kept from the first response, so that the "New" marks stay for the whole visit.
  const [previousSeenUntil, setPreviousSeenUntil] = useState<Instant | null>();
  if (firstPage && previousSeenUntil === undefined) setPreviousSeenUntil(firstPage.seenUntil);

  useEffect(() => {
    if (newestEventTime) void markUpdatesSeen(newestEventTime);
  }, [newestEventTime, markUpdatesSeen]);

  return <EventList query={query} showsSeniors seenUntil={previousSeenUntil} />;
}
