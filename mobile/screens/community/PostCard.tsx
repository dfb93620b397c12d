import type { Media, Post } from '@keenwell/domain/api/community';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Caption, Text } from '../../components/Text';
import { formatShortDate } from '../../i18n/dates';
import { useRouter } from '../../navigation/useRouter';

export function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const countMedia = (kind: Media['kind']) => post.media.filter((media) => media.kind === kind).length;
  return (
    <Card onPress={() => openScreen('PostDetail', { postId: post.id })}>
      <Column gap="none">
        <Text variant="heading">{post.title}</Text>
        <Caption>{`${post.authorName} · ${formatShortDate(post.createdAt)}`}</Caption>
      </Column>
      <Text numberOfLines={3}>{post.body}</Text>
      <Row canWrap gap="tiny">
        {countMedia('image') > 0 && (
          <Pill icon="image" tone="action" label={t('community.photos', { count: countMedia('image') })} />
        )}
        {countMedia('video') > 0 && (
          <Pill icon="videocam" tone="action" label={t('community.videos', { count: countMedia('video') })} />
        )}
        <Pill
          icon="chatbubble"
          tone="people"
          label={t('community.commentCount', { count: post.commentCount })}
        />
        {post.hidden && (
          <Pill icon="flag" tone="concern" label={t('community.reportCount', { count: post.reportCount })} />
        )}
      </Row>
    </Card>
  );
}
