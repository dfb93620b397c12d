import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addColleague, createAssignedSenior, sendReport } from './support/fixtures';
import { createRouteCases } from './support/route-cases';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();

async function listTablesContaining(text) {
  const tables = await server.query(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('app', 'graphile_worker')`,
  );
  const matchingTables = [];
  for (const { name } of tables) {
    const rows = await server.query(`select from ${name} as record where strpos(record::text, $1) > 0`, [
      text,
    ]);
    if (rows.length > 0) matchingTables.push(name);
  }
  return matchingTables;
}

test.each(['senior', 'formal', 'informal'])(
  "no table or queued job keeps a deleted %s user's id or address",
  async (role) => {
    // With SMTP stopped, mail jobs stay in the queue.
    await server.mailCatcher.stop();
    const user = (await createRouteCases(server)).users[role];
    await server.waitForJobs();
    await server.query(
      `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now() + interval '1 day')`,
    );
    await server.mailCatcher.start();
    expect(await listTablesContaining(user.id)).toContain('graphile_worker._private_jobs');

    await user.delete('/account');
    await server.waitForJobs();

    expect(await listTablesContaining(user.id)).toEqual([]);
    expect(await listTablesContaining(user.email)).toEqual([]);
  },
);

test("a deleted user's tokens and socket stop working", async () => {
  const senior = await server.createUser('senior');
  const socket = await senior.openSocket();
  await senior.delete('/account');
  expect(await socket.waitForClose()).toBe(4401);
  expect((await senior.request('GET', '/me')).status).toBe(401);
  expect((await server.anonymous.request('POST', '/auth/refresh', senior.tokens)).status).toBe(401);
});

test("a deleted senior's caregiver is notified", async () => {
  const { senior, formal } = await createAssignedSenior(server);
  const socket = await formal.openSocket();
  await senior.delete('/account');
  expect(await socket.waitForFrame('access:changed')).toEqual({ seniorId: senior.id });
});

test('a deleted caregiver’s sent report stays under "Former member"', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  const { id, summary } = await sendReport(formal, senior);
  await formal.delete('/account');
  expect(await senior.get(`/reports/${id}`)).toMatchObject({
    summary,
    authorId: null,
    authorName: 'Former member',
    authorOrg: null,
  });
});

test("a deleted caregiver's note stays without its author", async () => {
  const { senior, formal } = await createAssignedSenior(server);
  const colleague = await addColleague(senior);
  await formal.put(`/notes/${randomUUID()}`, { seniorId: senior.id, body: 'Key is next door' });
  await formal.delete('/account');
  expect((await colleague.get(`/seniors/${senior.id}/timeline?kind=note`)).items).toMatchObject([
    { actorName: null, payload: { body: 'Key is next door' } },
  ]);
});
