import type { Job } from '../job';

/** Enqueued by a trigger on the `media` table. */
const deleteMediaFile: Job<{ fileName: string }> = {
  name: 'delete_media_file',
  run: (context, { fileName }) => context.gateways.mediaStore.deleteFile(fileName),
};

export default deleteMediaFile;
