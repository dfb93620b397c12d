import { sql } from 'kysely';
import type { Context, Work } from '../context';

/** Each file in `tasks/` exports one of these as its default. A payload holds ids and nothing else. */
export interface Job<Payload = unknown> {
  name: string;
  /** Makes it a timed job, which one process runs at each match however many there are. */
  cron?: string;
  /** Throw to be tried again later. */
  run(context: Context, payload: Payload): Promise<void>;
}

/** Queues the job in the caller's transaction. A waiting job with the same key is replaced. */
export async function enqueue<Payload>(
  { db }: Work,
  job: Job<Payload>,
  payload: Payload,
  key?: string,
): Promise<void> {
  const jobKey = key === undefined ? null : `${job.name}:${key}`;
  await sql`select app.enqueue(${job.name}, ${JSON.stringify(payload)}, ${jobKey})`.execute(db);
}
