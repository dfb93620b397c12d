import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { importDefaultExports } from '../modules';
import type { Job } from './job';

const RESTART_DELAY_MS = 1000;

/** Runs jobs until the returned function is called. A runner stops itself in a database outage, and is then replaced. */
export async function startWorker(context: Context, log: FastifyBaseLogger): Promise<() => Promise<void>> {
  const jobs = await importDefaultExports<Job>(new URL('./tasks/', import.meta.url));
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');

  async function superviseRunner() {
    while (!shutdown.signal.aborted) {
      try {
        const runner = await startRunner(context, jobs, log);
        await Promise.race([runner.promise, shutdownRequest]);
        if (shutdown.signal.aborted) await runner.stop();
      } catch (error) {
        log.warn({ code: (error as NodeJS.ErrnoException).code }, 'job runner failed');
      }
      if (!shutdown.signal.aborted) await sleep(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner();
  return () => {
    shutdown.abort();
    return supervision;
  };
}

function startRunner(context: Context, jobs: Job[], log: FastifyBaseLogger): Promise<Runner> {
  return run({
    pgPool: context.database.systemPool,
    concurrency: 3,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Without batching, a failure to record a job's result is an unhandled rejection, which would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
