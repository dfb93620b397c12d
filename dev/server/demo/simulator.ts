import { type Context, runAsSystem } from '@keenwell/backend/app/context';
import { findAccount } from '@keenwell/backend/app/services/accounts/login';
import { logOut, startSession } from '@keenwell/backend/app/services/accounts/sessions';
import { listActivity } from '@keenwell/backend/app/services/activity/days';
import { addDays } from '@keenwell/domain/calendar';
import { callService, getTokenUser } from './accounts';
import { uploadSimulatedDays } from './readings';
import { DEMO_SENIORS, type DemoSenior } from './seniors';

const UPLOAD_INTERVAL_MS = 8000;

/** Brings every demo senior's readings up to now, then syncs one of them at each interval. Returns a stop function. */
export async function startReadingSimulator(context: Context): Promise<() => void> {
  for (const senior of DEMO_SENIORS) await syncSenior(context, senior, { onlyIfBehind: true });
  let uploadCount = 0;
  const interval = setInterval(() => {
    const senior = DEMO_SENIORS[uploadCount++ % DEMO_SENIORS.length];
    if (senior) syncSenior(context, senior, { onlyIfBehind: false }).catch(console.error);
  }, UPLOAD_INTERVAL_MS);
  return () => clearInterval(interval);
}

async function syncSenior(
  context: Context,
  senior: DemoSenior,
  { onlyIfBehind }: { onlyIfBehind: boolean },
): Promise<void> {
  const account = await findAccount(context, senior.email);
  if (!account) return;
  const tokens = await runAsSystem(context, (tx) => startSession(tx, account, 'password'));
  const user = await getTokenUser(context, tokens);
  const { items, today } = await callService(context, user, listActivity, user.id, {});
  const lastDate = items.at(-1)?.date ?? addDays(today, -30);
  if (!onlyIfBehind || lastDate < today)
    await uploadSimulatedDays(context, user, senior, { from: lastDate, presentDate: today });
  await runAsSystem(context, (tx) => logOut(tx, tokens.refreshToken));
}
