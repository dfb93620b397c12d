import { ApiClient } from '@keenwell/backend/test/support/client';
import { startSuiteServer } from '@keenwell/backend/test/support/suite';
import { expect, test } from 'vitest';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/accounts';

const server = await startSuiteServer();
await server.seedDemoData();
const nurse = new ApiClient(
  server,
  await server.anonymous.post('/auth/login', { email: DEMO_LOGINS.formal, password: DEMO_PASSWORD }),
);
const { items: caseload } = await nurse.get('/seniors');

test('the demo has every kind and tier of badge', () => {
  const badgeNames = new Set(
    caseload.flatMap(({ badges }) => badges.map(({ kind, severity }) => `${kind}:${severity}`)),
  );
  expect([...badgeNames].sort()).toEqual([
    'low_steps:concern',
    'low_steps:watch',
    'no_steps:watch',
    'no_sync:watch',
    'test_concern:concern',
    'test_concern:watch',
  ]);
});

test('most demo seniors have no badge', () => {
  expect(caseload.filter(({ badges }) => badges.length === 0).length).toBeGreaterThan(caseload.length / 2);
});
