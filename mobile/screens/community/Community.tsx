import { POST_KINDS, type PostKind } from '@keenwell/domain/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { listLoadedItems, PagedList } from '../../components/PagedList';
import { Page, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRouter } from '../../navigation/useRouter';
import { communityApi } from '../../store/endpoints/community';
import { PostCard } from './PostCard';

export function Community({ isTab = false }: { isTab?: boolean }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const { isModerator } = useCurrentUser();
  const [kind, setKind] = useState<PostKind>('guideline');
  const { currentData, ...queryState } = communityApi.useGetPostsInfiniteQuery(kind);
  const query = { ...queryState, data: currentData };
  return (
    <Page>
      <ScreenHeader isTab={isTab} title={t('titles.Community')} />
      <PagedList
        query={query}
        items={listLoadedItems(query)}
        header={
          <SegmentedControl
            label={t('titles.Community')}
            options={POST_KINDS.map((value) => ({ value, label: t(`community.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        }
        emptyState={<EmptyState icon="people" tone="people" title={t('community.empty')} />}
        renderItem={(post) => <PostCard post={post} />}
      />
      {(kind === 'experience' || isModerator) && (
        <ScreenFooter isTab={isTab}>
          <Button
            icon="add"
            label={t(`community.write.${kind}`)}
            onPress={() => openScreen('PostEditor', { kind })}
          />
        </ScreenFooter>
      )}
    </Page>
  );
}

export function CommunityTab() {
  return <Community isTab />;
}
