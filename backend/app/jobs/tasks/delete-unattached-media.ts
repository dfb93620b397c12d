import { deleteUnattachedMedia } from '../../services/media/cleanup';
import type { Job } from '../job';

const deleteUnattachedMediaJob: Job = {
  name: 'delete_unattached_media',
  cron: '41 3 * * *',
  run: deleteUnattachedMedia,
};

export default deleteUnattachedMediaJob;
