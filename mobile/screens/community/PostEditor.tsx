import type { Post } from '@keenwell/domain/api/community';
import { PostInput } from '@keenwell/domain/api/community';
import type { PostKind } from '@keenwell/domain/enums';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Field, FieldError } from '../../components/forms/Field';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { LeaveGuard } from '../../components/LeaveGuard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/params';
import { communityApi } from '../../store/endpoints/community';
import { spacing } from '../../theme';
import { type Attachment, useAttachments } from './useAttachments';

const PostText = PostInput.pick({ title: true, body: true });

export function PostEditor({ route }: ScreenProps<'PostEditor'>) {
  const { t } = useTranslation();
  const { kind, postId } = route.params;
  const query = communityApi.useGetPostQuery(postId ?? '', { skip: !postId });
  const { isModerator } = useCurrentUser();

  function renderForm() {
    if (kind !== 'experience' && !isModerator) return <Banner message={t('community.moderatorsOnly')} />;
    return postId ? (
      <QueryView query={query}>{(post) => <PostForm kind={post.kind} post={post} />}</QueryView>
    ) : (
      <PostForm kind={kind} />
    );
  }

  return (
    <Screen title={postId ? t('community.editPost') : t(`community.write.${kind}`)}>{renderForm()}</Screen>
  );
}

function PostForm({ kind, post }: { kind: PostKind; post?: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => post?.id ?? randomUUID());
  const [savePost] = communityApi.useSavePostMutation();
  const { attachments, selectionError, pickFiles, removeAttachment, uploadAttachments } = useAttachments(
    post?.media ?? [],
  );
  const form = useSchemaForm(PostText, { title: post?.title ?? '', body: post?.body ?? '' }, async (text) => {
    await savePost({ ...text, id, kind, mediaUrls: await uploadAttachments() }).unwrap();
    navigation.goBack();
  });
  return (
    <>
      <FormTextField control={form.control} name="title" label={t('community.title')} />
      <FormTextField
        control={form.control}
        name="body"
        kind="paragraph"
        label={t('community.body')}
        hint={t('community.privacyHint')}
      />
      <Field label={t('community.media')} hint={t('community.mediaHint')} error={selectionError}>
        {attachments.map((attachment) => (
          <AttachmentCard
            key={attachment.id}
            attachment={attachment}
            onRemove={form.isSubmitting ? undefined : () => removeAttachment(attachment.id)}
          />
        ))}
        {!form.isSubmitting && (
          <Button variant="secondary" icon="images" label={t('community.addMedia')} onPress={pickFiles} />
        )}
      </Field>
      <SubmitButton form={form} label={t(post ? 'common.save' : 'community.publish')} />
      <LeaveGuard
        isActive={form.hasUnsavedChanges || (!form.isSubmitting && attachments.some(({ uri }) => uri))}
      />
    </>
  );
}

function AttachmentCard({
  attachment: { kind, name, progress, error },
  onRemove,
}: {
  attachment: Attachment;
  onRemove?: () => void;
}) {
  const { t } = useTranslation();
  const label = name || t(`community.mediaKinds.${kind}`);
  const percent = Math.floor(100 * (progress ?? 0));
  return (
    <Card label={label} style={styles.attachment}>
      <Row>
        <IconTile icon={kind === 'video' ? 'videocam' : 'image'} tone="action" />
        <Column isFlexible gap="tiny">
          <Text>{label}</Text>
          {progress !== undefined && <Caption>{t('community.uploading', { percent })}</Caption>}
          {progress !== undefined && <ProgressBar progress={percent} />}
        </Column>
        {onRemove && <IconButton icon="close" label={t('common.remove')} onPress={onRemove} />}
      </Row>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({ attachment: { padding: spacing.medium } });
