import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { listLoadedItems, PagedList } from '../../components/PagedList';
import { Page } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { communityApi } from '../../store/endpoints/community';
import { PostCard } from './PostCard';

const STATES = ['pending', 'decided'] as const;

export function Moderation() {
  const { t } = useTranslation();
  const [state, setState] = useState<(typeof STATES)[number]>('pending');
  const query = communityApi.useGetHiddenPostsInfiniteQuery(state);
  return (
    <Page>
      <ScreenHeader title={t('titles.Moderation')} />
      <PagedList
        query={query}
        items={listLoadedItems(query)}
        header={
          <SegmentedControl
            label={t('titles.Moderation')}
            options={STATES.map((value) => ({ value, label: t(`community.queues.${value}`) }))}
            value={state}
            onChange={setState}
          />
        }
        emptyState={
          <EmptyState icon="shield-checkmark" tone="good" title={t(`community.emptyQueues.${state}`)} />
        }
        renderItem={(post) => <PostCard post={post} />}
      />
    </Page>
  );
}
