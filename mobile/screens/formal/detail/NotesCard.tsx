import { NoteInput } from '@keenwell/domain/api/caseload';
import type { TimelineEvent } from '@keenwell/domain/api/timeline';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthoredText } from '../../../components/AuthoredText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DialogButton } from '../../../components/Dialog';
import { FormDialog, FormTextField } from '../../../components/forms/FormFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { listLoadedItems, ShowMoreButton } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Heading, Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { caseloadApi } from '../../../store/endpoints/caseload';

const COLLAPSED_NOTE_COUNT = 3;

export function NotesCard({ seniorId }: { seniorId: string }) {
  const { t } = useTranslation();
  const query = caseloadApi.useGetTimelineInfiniteQuery({ seniorId, kind: 'note' });
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = listLoadedItems(query);
  const isCollapsed = !isExpanded && notes.length > COLLAPSED_NOTE_COUNT;
  return (
    <Card label={t('notes.title')}>
      <Heading>{t('notes.title')}</Heading>
      <QueryView query={query}>
        {() => notes.length === 0 && <Text color="secondary">{t('notes.empty')}</Text>}
      </QueryView>
      {(isCollapsed ? notes.slice(0, COLLAPSED_NOTE_COUNT) : notes).map((note) => (
        <Note key={note.id} note={note} />
      ))}
      {isCollapsed ? (
        <Button variant="quiet" label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
      ) : (
        <ShowMoreButton query={query} />
      )}
      <DialogButton
        icon="add"
        label={t('notes.add')}
        renderDialog={(onClose) => <NoteDialog seniorId={seniorId} onClose={onClose} />}
      />
    </Card>
  );
}

function Note({ note: { id, seniorId, actorId, actorName, occurredAt, payload } }: { note: TimelineEvent }) {
  const { t } = useTranslation();
  const [deleteNote] = caseloadApi.useDeleteNoteMutation();
  const isOwn = actorId === useCurrentUser().id;
  return (
    <AuthoredText
      authorName={actorName ?? t('common.formerMember')}
      time={occurredAt}
      body={payload.kind === 'note' ? payload.body : ''}
      deleteTitle={t('notes.deleteTitle')}
      onDelete={isOwn ? () => deleteNote({ id, seniorId }).unwrap() : undefined}
    />
  );
}

function NoteDialog({ seniorId, onClose }: { seniorId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [saveNote] = caseloadApi.useSaveNoteMutation();
  const form = useSchemaForm(NoteInput, { seniorId, body: '' }, (note) =>
    saveNote({ ...note, id })
      .unwrap()
      .then(onClose),
  );
  return (
    <FormDialog title={t('notes.add')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="body"
        kind="paragraph"
        label={t('notes.label')}
        hint={t('notes.audience')}
        autoFocus
      />
    </FormDialog>
  );
}
