import { CommentInput } from '@keenwell/domain/api/community';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthoredText } from '../../components/AuthoredText';
import { Card } from '../../components/Card';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { LeaveGuard } from '../../components/LeaveGuard';
import { listLoadedItems, ShowMoreButton } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Heading } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { communityApi } from '../../store/endpoints/community';

export function Comments({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { id: userId, isModerator } = useCurrentUser();
  const query = communityApi.useGetCommentsInfiniteQuery(postId);
  const [saveComment] = communityApi.useSaveCommentMutation();
  const [deleteComment] = communityApi.useDeleteCommentMutation();
  // Kept until the comment is saved, so that a retry cannot post it twice.
  const [commentId, setCommentId] = useState(randomUUID);
  const form = useSchemaForm(CommentInput, { postId, body: '' }, async (comment, resetForm) => {
    await saveComment({ ...comment, id: commentId }).unwrap();
    setCommentId(randomUUID());
    resetForm();
  });
  return (
    <Card label={t('community.comments')}>
      <Heading>{t('community.comments')}</Heading>
      <FormTextField
        control={form.control}
        name="body"
        kind="paragraph"
        label={t('community.commentLabel')}
      />
      <SubmitButton form={form} label={t('community.addComment')} />
      <QueryView query={query} />
      {listLoadedItems(query).map(({ id, authorId, authorName, body, createdAt }) => (
        <AuthoredText
          key={id}
          authorName={authorName}
          time={createdAt}
          body={body}
          deleteTitle={t('community.deleteCommentTitle')}
          onDelete={authorId === userId || isModerator ? () => deleteComment(id).unwrap() : undefined}
        />
      ))}
      <ShowMoreButton query={query} />
      <LeaveGuard isActive={form.hasUnsavedChanges} />
    </Card>
  );
}
