import { evaluateDueSeniors } from '../../services/tracking/scheduled-evaluation';
import type { Job } from '../job';

const evaluateDueSeniorsJob: Job = {
  name: 'evaluate_due_seniors',
  cron: '* * * * *',
  run: (context, _payload, signal) => evaluateDueSeniors(context, signal),
};

export default evaluateDueSeniorsJob;
