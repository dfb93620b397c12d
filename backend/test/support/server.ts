import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevContext } from '@keenwell/dev-server/context';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '@keenwell/dev-server/databases';
import { seedDemoData } from '@keenwell/dev-server/demo/seed';
import { startMailCatcher } from '@keenwell/dev-server/mail-catcher';
import { sql } from 'kysely';
import { runAsUser } from '../../app/context';
import { buildServer } from '../../app/server';
import { evaluateDueSeniors } from '../../app/services/tracking/scheduled-evaluation';
import { ApiClient } from './client';
import { createUser } from './users';
import { waitUntil } from './wait';

/** Starts the real server on a loopback port, with its own database, media directory, SMTP server and clock. */
export async function startTestServer({ webRoot = undefined, settings = {} } = {}) {
  const DATABASE_URL = getDatabaseUrl(`keenwell_test_${randomUUID().slice(0, 8)}`);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'keenwell-media-'));
  const mailCatcher = await startMailCatcher();
  await ensureDatabase(DATABASE_URL);
  let clockOffsetMs = 0;
  let port = 0;

  const createContext = () => ({
    ...createDevContext({ DATABASE_URL, MEDIA_DIR, SMTP_URL: mailCatcher.url, ...settings }),
    getNow: server.getNow,
  });

  const server = {
    url: '',
    app: undefined,
    context: undefined,
    anonymous: undefined,
    mailCatcher,

    getNow: () => new Date(Date.now() + clockOffsetMs).toISOString(),
    /** The clock keeps running from `instant`. Without an argument, it returns to the real time. */
    setClock(instant = undefined) {
      clockOffsetMs = instant ? Date.parse(instant) - Date.now() : 0;
    },
    advanceClock({ days = 0, hours = 0, minutes = 0 }) {
      clockOffsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
    /** Runs the scheduled evaluation until no senior is due. */
    async runScheduledEvaluation() {
      await evaluateDueSeniors(server.context);
      // The cron job may be evaluating one senior concurrently. This waits for its row lock.
      await server.query('select from senior_status for share');
    },

    createUser: (role, profile = {}) => createUser(server, role, profile),

    /** Returns the rows of a statement that bypasses row-level security. */
    query: async (text, values = []) => (await server.context.database.systemPool.query(text, values)).rows,
    /** Returns the rows of a statement under the request role, as `user`. Column names are in camel case. */
    queryAs: (user, text) =>
      runAsUser(server.context, user, async ({ db }) => (await sql.raw(text).execute(db)).rows),

    listMails: (address) => mailCatcher.messages.filter(({ to }) => to === address),
    waitForMail: (address, index = 0) =>
      waitUntil(`mail ${index} to ${address}`, () => server.listMails(address)[index]),
    /** Waits until every queued job has been attempted once. */
    waitForJobs: () =>
      waitUntil('the job queue to drain', async () => {
        const pendingJobs = await server.query(
          'select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now())',
        );
        return pendingJobs.length === 0;
      }),

    /** After `stop`, this restarts the server on the same port and database. */
    async start() {
      server.context = createContext();
      server.app = await buildServer(server.context, { logLevel: process.env.TEST_LOG ?? 'error', webRoot });
      server.url = await server.app.listen({ host: '127.0.0.1', port });
      port = server.app.server.address().port;
      server.context.settings.PUBLIC_URL = server.url;
    },
    async stop() {
      const closing = server.app.close();
      server.app.server.closeAllConnections();
      await closing;
    },
    /** Stops the server meanwhile, because its cron job would evaluate the seniors' incomplete histories. */
    async seedDemoData() {
      await server.stop();
      const context = createContext();
      await seedDemoData(context);
      await context.database.close();
      await server.start();
    },
    async dispose() {
      await server.stop();
      await Promise.all([mailCatcher.stop(), dropDatabase(DATABASE_URL), rm(MEDIA_DIR, { recursive: true })]);
    },
  };
  server.anonymous = new ApiClient(server);
  await server.start();
  return server;
}
