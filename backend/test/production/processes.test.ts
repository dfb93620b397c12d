import { spawnSync } from 'node:child_process';
import { getDatabaseName, runAdminStatement } from '@keenwell/dev-server/databases';
import { startMailCatcher } from '@keenwell/dev-server/mail-catcher';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  createAssignedSenior,
  DECLINING_STEPS,
  saveRound,
  sendReport,
  uploadSteps,
} from '../support/fixtures';
import { createDeployment, startProductionServer } from '../support/process';
import { waitUntil } from '../support/wait';

describe('two processes that start and migrate at once', () => {
  async function startTwoServers(overrides = {}) {
    const settings = { ...(await createDeployment()), ...overrides };
    return Promise.all([startProductionServer(settings), startProductionServer(settings)]);
  }

  test("deliver an upload and a revoke to each other's sockets", async () => {
    const [first, second] = await startTwoServers();
    const [senior, formal] = [await first.createUser('senior'), await second.createUser('formal')];
    const assignment = await senior.assignCaregiver(formal);
    const socket = await formal.openSocket();
    await uploadSteps(senior, DECLINING_STEPS);
    expect((await socket.waitForFrame('status:changed', ({ badges }) => badges.length > 0)).id).toBe(
      senior.id,
    );
    await senior.delete(`/assignments/${assignment.id}`);
    expect(await socket.waitForFrame('access:changed')).toEqual({ seniorId: senior.id });
    expect((await formal.request('GET', `/seniors/${senior.id}`)).status).toBe(403);
  });

  test('run each job once', async () => {
    const mailCatcher = await startMailCatcher();
    onTestFinished(() => mailCatcher.stop());
    const servers = await startTwoServers({ SMTP_URL: mailCatcher.url });
    const users = await Promise.all(
      Array.from({ length: 10 }, (_, index) => servers[index % 2].createUser('informal')),
    );
    await waitUntil('10 mails', () => mailCatcher.messages.length >= 10);
    for (const server of servers) server.child.kill('SIGTERM');
    await Promise.all(servers.map((server) => server.waitForExitCode()));
    expect(mailCatcher.messages.map(({ to }) => to).sort()).toEqual(users.map(({ email }) => email).sort());
  });
});

async function setDatabaseAvailable({ DATABASE_URL }, isAvailable) {
  const name = getDatabaseName(DATABASE_URL);
  await runAdminStatement(`alter database ${name} allow_connections ${isAvailable}`);
  if (!isAvailable)
    await runAdminStatement('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
      name,
    ]);
}

test('a database outage gives quick 503s, then the sockets resync and go live again', async () => {
  const settings = await createDeployment();
  const { senior, formal } = await createAssignedSenior(await startProductionServer(settings));
  const socket = await formal.openSocket();

  await setDatabaseAvailable(settings, false);
  await socket.waitForFrame('pong', ({ live }) => !live);
  expect((await formal.request('GET', '/seniors')).status).toBe(503);
  expect((await formal.request('GET', '/health')).status).toBe(503);
  await expect(saveRound(senior)).rejects.toThrow('503');

  await setDatabaseAvailable(settings, true);
  await socket.waitForFrame('resync');
  await saveRound(senior);
  expect((await socket.waitForFrame('status:changed')).id).toBe(senior.id);
});

test('jobs run again after a database outage that interrupted one', async () => {
  const mailCatcher = await startMailCatcher();
  onTestFinished(() => mailCatcher.stop());
  const settings = { ...(await createDeployment()), SMTP_URL: mailCatcher.url };
  const server = await startProductionServer(settings);
  await server.createUser('informal');
  await setDatabaseAvailable(settings, false);
  await waitUntil('the worker to log a failure', () => server.getOutput().includes('"level":40'));
  await setDatabaseAvailable(settings, true);
  const { email } = await server.createUser('informal');
  expect(
    await waitUntil('the mail', () => mailCatcher.messages.find(({ to }) => to === email)),
  ).toMatchObject({ subject: 'Your Keenwell code' });
});

test('SIGINT ends a server whose PDF worker has already exited', async () => {
  const server = await startProductionServer(await createDeployment());
  const { senior, formal } = await createAssignedSenior(server);
  const report = await sendReport(formal, senior);
  await senior.get(`/reports/${report.id}/pdf`);

  const childFilter = ['-P', String(server.child.pid)];
  spawnSync('pkill', childFilter);
  await waitUntil('the worker to exit', () => spawnSync('pgrep', childFilter).status === 1);

  server.child.kill('SIGINT');
  await expect.poll(() => server.child.exitCode, { timeout: 15_000 }).toBe(0);
});

test('SIGTERM finishes the requests in progress', async () => {
  const settings = await createDeployment();
  const server = await startProductionServer(settings);
  const senior = await server.createUser('senior');
  const socket = await senior.openSocket();
  const lockHolder = new pg.Client(settings.DATABASE_URL);
  await lockHolder.connect();
  await lockHolder.query('begin; select from app.senior_status for update');

  const blockedRequest = saveRound(senior);
  await waitUntil(
    'the request to block',
    async () =>
      (await lockHolder.query('select from pg_locks where pg_backend_pid() = any (pg_blocking_pids(pid))'))
        .rowCount,
  );
  server.child.kill('SIGTERM');
  await socket.waitForClose();
  await lockHolder.end();

  expect((await blockedRequest).seniorId).toBe(senior.id);
  expect(await server.waitForExitCode()).toBe(0);
});

test('a socket that never reads is dropped', async () => {
  const server = await startProductionServer(await createDeployment());
  const socket = await (await server.createUser('informal')).openSocket();
  socket.webSocket.on('error', () => undefined);
  socket.webSocket.pause();
  // The server echoes `id` in its error frame, so each frame adds 60 KB to its send buffer.
  await waitUntil('the socket to be dropped', () => {
    for (let index = 0; index < 10; index++) socket.sendFrame('unknown', { id: 'x'.repeat(60_000) });
    return socket.webSocket.readyState !== socket.webSocket.OPEN;
  });
  expect(await server.anonymous.get('/health')).toEqual({ ok: true });
});
