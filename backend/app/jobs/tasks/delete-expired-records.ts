import { runAsSystem } from '../../context';
import { deleteExpiredRecords } from '../../services/accounts/deletion';
import type { Job } from '../job';

const deleteExpiredRecordsJob: Job = {
  name: 'delete_expired_records',
  cron: '17 3 * * *',
  run: (context) => runAsSystem(context, deleteExpiredRecords),
};

export default deleteExpiredRecordsJob;
