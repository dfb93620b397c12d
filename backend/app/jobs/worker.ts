import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { importDefaultExports } from '../modules';
import type { Job } from './job';

export async function startWorker(context: Context, log: FastifyBaseLogger): Promise<Runner> {
  const jobs = await importDefaultExports<Job>(new URL('./tasks/', import.meta.url));
  return run({
    pgPool: context.database.systemPool,
    concurrency: 3,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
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

function createTask(context: Context, job: Job): Task {
  return async (payload, { abortSignal }) => {
    try {
      await job.run(context, payload, abortSignal);
    } catch (error) {
      // The worker logs and stores the message, and the original one can quote an address or a health value.
      const { name, code } = error as NodeJS.ErrnoException;
      throw new Error(`Job ${job.name} failed with ${name}, code ${code}`, { cause: error });
    }
  };
}
