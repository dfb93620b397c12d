import { UsageError } from '@keenwell/backend/app/settings';
import { runEntryPoint } from '@keenwell/backend/app/startup';
import { DEV_API_PORT } from '../context';
import { DEMO_PASSWORD } from '../demo/accounts';
import { readFitbitDirectory } from './fitbit';
import { REPLAY_LOGIN, replayDays } from './replay';

await runEntryPoint(async () => {
  const directory = process.argv[2];
  if (!directory) throw new UsageError('Usage: npm run replay -- DIRECTORY');
  const days = await readFitbitDirectory(directory);
  const { personCount, rejected } = await replayDays(`http://127.0.0.1:${DEV_API_PORT}`, days);
  for (const { date, message } of rejected) console.warn(`Rejected ${date}: ${message}`);
  console.log(`Uploaded ${days.length - rejected.length} days of ${personCount} people.`);
  console.log(`Sign in as ${REPLAY_LOGIN} with the password ${DEMO_PASSWORD}`);
});
