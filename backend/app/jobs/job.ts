import { sql } from 'kysely';
import type { Context, Transaction } from '../context';

/** The default export of each file in `tasks/`. A payload contains ids only. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression. One process runs the job at each match, however many processes there are. */
  cron?: string;
  /** Throwing schedules a retry. `signal` aborts when the server shuts down. */
  run(context: Context, payload: Payload, signal?: AbortSignal): Promise<void>;
}

/**
 * Enqueues `job` in the transaction, replacing a waiting job with the same payload. The job key contains every id
 * in `payload`, which is how account deletion finds a user's jobs.
 */
export async function enqueueJob<Payload extends Record<string, string>>(
  { db }: Transaction,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  const jobKey = [job.name, ...Object.values(payload)].join(':');
  await sql`select app.enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${jobKey})`.execute(db);
}
