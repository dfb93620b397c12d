import { setTimeout as sleep } from 'node:timers/promises';
import { type Context, runAsSystem, type Transaction } from '../../context';
import { lockSenior } from './lock';
import { refreshStatus } from './status';

/** The job starts every minute, and the next run continues with the seniors that are still due. */
const MAX_RUN_MS = 55_000;
/** Leaves the event loop and the database free for requests between two seniors. */
const DELAY_BETWEEN_SENIORS_MS = 2;

/** Re-evaluates seniors whose day has changed or whose data has become 72 hours old. */
export async function evaluateDueSeniors(context: Context, signal?: AbortSignal): Promise<void> {
  const deadline = Date.now() + MAX_RUN_MS;
  while (!signal?.aborted && Date.now() < deadline) {
    const hasEvaluated = await runAsSystem(context, evaluateNextDueSenior);
    if (!hasEvaluated) return;
    await sleep(DELAY_BETWEEN_SENIORS_MS);
  }
}

/** Returns false when no senior is due. `skip locked` lets several processes run this without duplicating work. */
async function evaluateNextDueSenior(tx: Transaction): Promise<boolean> {
  const due = await tx.db
    .selectFrom('seniorStatus')
    .select('seniorId')
    .where('nextEvaluationAt', '<=', tx.now)
    .orderBy('nextEvaluationAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (due) await refreshStatus(tx, await lockSenior(tx, due.seniorId));
  return due !== undefined;
}
