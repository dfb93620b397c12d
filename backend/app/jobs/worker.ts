import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Context } from '../context';
import { loadFolder } from '../folders';
import type { Job } from './job';

export async function startWorker(context: Context, log: FastifyBaseLogger): Promise<Runner> {
  const jobs = await loadFolder<Job>(new URL('./tasks/', import.meta.url));
  return run({
    pgPool: context.database.systemPool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? { task: name, match: cron, options: { backfillPeriod: 0, maxAttempts: 1 } } : [],
      ),
    ),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  });
}
