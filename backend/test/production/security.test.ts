import { runStatement } from '@keenwell/dev-server/databases';
import { expect, test } from 'vitest';
import { buildSearchPath } from '../support/community-fixtures';
import { uploadDays } from '../support/fixtures';
import { createDeployment, spawnEntryPoint, startProductionServer } from '../support/process';
import { waitUntil } from '../support/wait';

test('without settings, the server names each missing one and exits', async () => {
  const { waitForExitCode, getOutput } = spawnEntryPoint('main.ts', {});
  expect(await waitForExitCode()).toBe(1);
  expect(getOutput().match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'JWT_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'MEDIA_DIR',
  ]);
});

test('a new deployment has no accounts', async () => {
  const settings = await createDeployment();
  await startProductionServer(settings);
  expect(await runStatement(settings.DATABASE_URL, 'select from app.users')).toEqual([]);
});

test('responses have security headers and allow no other origin', async () => {
  const { url } = await startProductionServer(await createDeployment());
  const headers = Object.fromEntries(
    (await fetch(`${url}/health`, { headers: { origin: 'https://other.example' } })).headers,
  );
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(
      /default-src 'none';script-src 'self';.*frame-ancestors 'none'/,
    ),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('the sign-in routes are rate limited', async () => {
  const { anonymous } = await startProductionServer({
    ...(await createDeployment()),
    RATE_LIMIT_PER_MINUTE: '2',
  });
  const statuses = [];
  for (let attempt = 0; attempt < 3; attempt++)
    statuses.push((await anonymous.request('POST', '/auth/code', { email: 'a@example.com' })).status);
  expect(statuses).toEqual([200, 200, 429]);
});

test('the most verbose log has no token, position or health value, even after a failed statement', async () => {
  const settings = { ...(await createDeployment()), LOG_LEVEL: 'info' };
  const server = await startProductionServer(settings);
  const [senior, informal] = [await server.createUser('senior'), await server.createUser('informal')];
  await senior.openSocket();
  await informal.get(buildSearchPath(informal, { lat: 48.858371 }));
  await informal.request('GET', `/unknown?token=${informal.tokens.accessToken}`);
  // PostgreSQL quotes the whole row in the error of a check constraint.
  await runStatement(settings.DATABASE_URL, 'alter table app.daily_activity add check (steps < 10)');
  await expect(uploadDays(senior, [{ steps: 187_654 }])).rejects.toThrow('500');
  await waitUntil('the error to be logged', () => server.getOutput().includes('request failed'));
  expect(server.getOutput()).not.toMatch(/eyJ|48\.858371\b|\b187654\b|@example\.com/);
});

test('the operator command sets and removes the moderator flag', async () => {
  const settings = await createDeployment();
  const formal = await (await startProductionServer(settings)).createUser('formal');
  for (const [options, expected] of [
    [[], true],
    [['--remove'], false],
  ]) {
    expect(
      await spawnEntryPoint('admin.ts', settings, [
        'moderator',
        formal.email.toUpperCase(),
        ...options,
      ]).waitForExitCode(),
    ).toBe(0);
    expect((await formal.get('/me')).isModerator).toBe(expected);
  }
});
