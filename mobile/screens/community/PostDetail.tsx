import type { Post } from '@keenwell/domain/api/community';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Caption, Heading, Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatLongDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/params';
import { useRouter } from '../../navigation/useRouter';
import { communityApi } from '../../store/endpoints/community';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toast';
import { Comments } from './Comments';
import { MediaView } from './MediaView';

export function PostDetail({ route, navigation }: ScreenProps<'PostDetail'>) {
  const { t } = useTranslation();
  const query = communityApi.useGetPostQuery(route.params.postId);
  return (
    <Screen
      title={query.data ? t(`community.kindNames.${query.data.kind}`) : t('titles.PostDetail')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(post) => (
          <>
            {post.hidden && <Banner tone="watch" icon="eye-off" message={t('community.isHidden')} />}
            <Card>
              <Heading>{post.title}</Heading>
              <Caption>{`${post.authorName} · ${formatLongDate(post.createdAt)}`}</Caption>
              <Text selectable>{post.body}</Text>
              {post.media.map((media, index) => (
                <MediaView
                  key={media.id}
                  media={media}
                  label={t('community.mediaLabel', { number: index + 1, title: post.title })}
                />
              ))}
            </Card>
            <PostActions post={post} onClose={() => navigation.goBack()} />
            {!post.hidden && <Comments postId={post.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PostActions({
  post: { id, kind, authorId, hidden, reportedByMe },
  onClose,
}: {
  post: Post;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openScreen } = useRouter();
  const { id: userId, isModerator } = useCurrentUser();
  const [deletePost] = communityApi.useDeletePostMutation();
  const [reportPost] = communityApi.useReportPostMutation();
  const [moderatePost] = communityApi.useModeratePostMutation();
  const canEdit = kind === 'experience' ? authorId === userId : isModerator;

  const renderAction = (
    name: 'delete' | 'report' | 'hide' | 'keepHidden' | 'restore',
    sendRequest: () => { unwrap(): Promise<unknown> },
  ) => (
    <ConfirmButton
      variant="quiet"
      isDestructive={name !== 'restore'}
      label={t(`community.actions.${name}.label`)}
      title={t(`community.actions.${name}.title`)}
      message={t(`community.actions.${name}.message`)}
      confirmLabel={t(`community.actions.${name}.label`)}
      onConfirm={async () => {
        await sendRequest().unwrap();
        dispatch(showToast(t(`community.actions.${name}.done`)));
        onClose();
      }}
    />
  );

  return (
    <ButtonRow>
      {canEdit && !hidden && (
        <Button
          variant="quiet"
          label={t('common.edit')}
          onPress={() => openScreen('PostEditor', { kind, postId: id })}
        />
      )}
      {canEdit && renderAction('delete', () => deletePost(id))}
      {authorId !== userId && !hidden && !reportedByMe && renderAction('report', () => reportPost(id))}
      {isModerator && renderAction(hidden ? 'keepHidden' : 'hide', () => moderatePost({ id, hidden: true }))}
      {isModerator && hidden && renderAction('restore', () => moderatePost({ id, hidden: false }))}
      {reportedByMe && <Pill icon="flag" tone="secondary" label={t('community.reportedByMe')} />}
    </ButtonRow>
  );
}
