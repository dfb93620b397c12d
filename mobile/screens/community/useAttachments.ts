import type { Media } from '@keenwell/domain/api/community';
import { findFileSizeError, MEDIA_ERRORS } from '@keenwell/domain/community/media';
import { LIMITS } from '@keenwell/domain/limits';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { isPermanentError } from '../../services/http';
import { type PickedFile, pickMediaFiles, recoverPickedFiles } from '../../services/media-picker';

export interface Attachment {
  id: string;
  kind: Media['kind'];
  name: string;
  /** The local file. Undefined for media that the post already has. */
  uri?: string;
  /** The server's link. Undefined until the upload has finished. */
  url?: string;
  /** In [0, 1] while the upload runs. */
  progress?: number;
  error?: string;
}

export function useAttachments(existingMedia: readonly Media[]) {
  const { dataClient } = useServices();
  const [attachments, setAttachments] = useState<Attachment[]>(() =>
    existingMedia.map((media) => ({ ...media, name: '' })),
  );
  const [selectionError, setSelectionError] = useState<string>();

  function updateAttachment(id: string, changes: Partial<Attachment>) {
    setAttachments((current) =>
      current.map((attachment) => (attachment.id === id ? { ...attachment, ...changes } : attachment)),
    );
  }

  function addFiles(files: PickedFile[]) {
    const accepted = [...attachments];
    const errors: string[] = [];
    for (const { byteCount, ...file } of files) {
      const error =
        findFileSizeError(byteCount) ??
        (accepted.length >= LIMITS.mediaPerPost ? MEDIA_ERRORS.tooMany : undefined);
      if (error) errors.push(file.name ? `${file.name}: ${error}` : error);
      else accepted.push({ ...file, id: randomUUID() });
    }
    setAttachments(accepted);
    setSelectionError(errors.join('\n'));
  }

  const addRecoveredFiles = useEffectEvent((files: PickedFile[]) => files.length > 0 && addFiles(files));
  useEffect(() => void recoverPickedFiles().then((files) => addRecoveredFiles(files)), []);

  async function uploadAttachment({ id, uri = '' }: Attachment): Promise<string> {
    updateAttachment(id, { progress: 0, error: undefined });
    try {
      const { url } = await dataClient.uploadFile<Media>(`/media/${id}`, {
        uri,
        onProgress: (progress) => updateAttachment(id, { progress }),
      });
      updateAttachment(id, { url, progress: 1 });
      return url;
    } catch (error) {
      updateAttachment(id, {
        progress: undefined,
        error: isPermanentError(error) ? error.message : undefined,
      });
      throw error;
    }
  }

  return {
    attachments,
    selectionError,
    pickFiles: () =>
      void pickMediaFiles(Math.max(1, LIMITS.mediaPerPost - attachments.length)).then(addFiles, () =>
        setSelectionError(MEDIA_ERRORS.unsupported),
      ),
    removeAttachment: (id: string) =>
      setAttachments(attachments.filter((attachment) => attachment.id !== id)),
    /** Returns the links of all attachments. A retry skips those that are already uploaded. */
    uploadAttachments: async () => {
      const urls: string[] = [];
      for (const attachment of attachments) urls.push(attachment.url ?? (await uploadAttachment(attachment)));
      return urls;
    },
  };
}
