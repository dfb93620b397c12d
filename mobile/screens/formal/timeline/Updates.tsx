import type { Instant } from '@keenwell/domain/calendar';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SelectedTabContext } from '../../../navigation/panes';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { ConnectionPill } from '../ConnectionPill';
import { EventList } from './EventList';

export function Updates() {
  const { t } = useTranslation();
  // A tab stays mounted while another one is selected. The feed must not, or it would mark unseen events as seen.
  const isSelected = use(SelectedTabContext) === 'Updates';
  return (
    <Page>
      <ScreenHeader isTab title={t('titles.Updates')} actions={<ConnectionPill />} />
      {isSelected && <UpdateFeed />}
    </Page>
  );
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
