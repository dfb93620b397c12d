import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devContext } from '@keenwell/dev-server/context';
import { databaseUrl, dropDatabase, ensureDatabase } from '@keenwell/dev-server/databases';
import { startMailCatcher } from '@keenwell/dev-server/mail-catcher';
import { sql } from 'kysely';
import { buildServer } from '../../app/server';
import { Client, signUp } from './people';
import { until } from './until';

/** The real server on a loopback port, with a database, a media folder, an SMTP server and a clock of its own. */
export async function startTestServer({ webRoot = undefined, settings = {} } = {}) {
  const DATABASE_URL = databaseUrl(`keenwell_test_${randomUUID().slice(0, 8)}`);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'keenwell-media-'));
  const mail = await startMailCatcher();
  await ensureDatabase(DATABASE_URL);
  let aheadMs = 0;
  let port = 0;

  const server = {
    url: '',
    app: undefined,
    context: undefined,
    mail,

    now: () => new Date(Date.now() + aheadMs).toISOString(),
    /** The clock runs on from there. With no argument it returns to the real time. */
    setClock(instant = undefined) {
      aheadMs = instant ? Date.parse(instant) - Date.now() : 0;
    },
    advance({ days = 0, hours = 0, minutes = 0 }) {
      aheadMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },

    nobody: undefined,
    /** Registers someone and sets up their profile. */
    signUp: (role, profile = {}) => signUp(server, role, profile),

    /** Rows of a statement that row security does not bind. */
    sql: async (text, values = []) => (await server.context.database.systemPool.query(text, values)).rows,
    /** Rows of a statement under the request role, as that person. Column names come back in camel case. */
    sqlAs: (person, text) =>
      server.context.database.asUser(person.actor, async (db) => (await sql.raw(text).execute(db)).rows),

    mailsTo: (address) => mail.messages.filter(({ to }) => to === address),
    /** Waits for the nth message to an address, counted from 1. */
    mailTo: (address, nth = 1) => until(`mail ${nth} to ${address}`, () => server.mailsTo(address)[nth - 1]),
    /** Waits until every queued job has had its first try. */
    jobsDone: () =>
      until('the job queue', async () => {
        const waiting = await server.sql(
          'select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now())',
        );
        return waiting.length === 0;
      }),

    /** After `stop`, starts again on the same port and database. */
    async start() {
      server.context = {
        ...devContext({ DATABASE_URL, MEDIA_DIR, SMTP_URL: mail.url, ...settings }),
        clock: server.now,
      };
      server.app = await buildServer(server.context, { logLevel: process.env.TEST_LOG ?? 'error', webRoot });
      server.url = await server.app.listen({ host: '127.0.0.1', port });
      port = server.app.server.address().port;
    },
    async stop() {
      const closed = server.app.close();
      server.app.server.closeAllConnections();
      await closed;
    },
    async dispose() {
      await server.stop();
      await Promise.all([mail.stop(), dropDatabase(DATABASE_URL), rm(MEDIA_DIR, { recursive: true })]);
    },
  };
  server.nobody = new Client(server);
  await server.start();
  return server;
}
