import { describe, expect, test } from 'vitest';
import { createRouteCases } from './support/route-cases';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const { users, routes, authenticatedCases } = await createRouteCases(server);

test('every route in the OpenAPI document has a case', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const documentedRoutes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.toSorted()).toEqual(documentedRoutes.toSorted());
});

test.each(authenticatedCases)(
  '$route rejects every user who is not allowed',
  async ({ method, path, body, allowed }) => {
    const expectedStatuses = { anonymous: 401 };
    const actualStatuses = { anonymous: (await server.anonymous.request(method, path, body)).status };
    for (const [name, user] of Object.entries(users)) {
      const isAllowed = allowed.includes(name);
      // An allowed write would modify the fixture for the other cases. Each subject's own tests cover those.
      if (isAllowed && method !== 'GET') continue;
      expectedStatuses[name] = isAllowed ? 200 : 403;
      actualStatuses[name] = (await user.request(method, path, body)).status;
    }
    expect(actualStatuses).toEqual(expectedStatuses);
  },
);

const tables = await server.query(
  `select relname as name, relrowsecurity as secured from pg_class where relnamespace = 'app'::regnamespace and relkind = 'r'`,
);
const unauthorizedUsers = Object.keys(users).filter((name) => /^(unrelated|revoked)/.test(name));

describe.each(tables)('table $name', ({ name, secured }) => {
  test('has row-level security', () => {
    expect(secured).toBe(true);
  });

  test("returns none of the senior's rows to an unfiltered SELECT by an unauthorized user", async () => {
    for (const userName of unauthorizedUsers) {
      // A caregiver can still read the row of their own ended link.
      if (name === 'links' && userName.startsWith('revoked')) continue;
      const rows = await server.queryAs(users[userName], `select * from app.${name}`);
      expect(JSON.stringify(rows), userName).not.toContain(users.senior.id);
    }
  });
});

test.each([
  'alerts',
  'alert_handlings',
  'events',
  'reports',
  'recommendations',
  'senior_status',
  'pauses',
  'test_set_asides',
])('an informal caregiver with every scope cannot read %s', async (table) => {
  expect(await server.query(`select from ${table}`)).not.toEqual([]);
  expect(await server.queryAs(users.informal, `select * from ${table}`)).toEqual([]);
});

test.each(['alert_handlings', 'test_set_asides', `events where kind <> 'synced'`])(
  'a senior cannot read %s',
  async (relation) => {
    expect(await server.queryAs(users.senior, `select * from ${relation}`)).toEqual([]);
  },
);

test.each([
  'daily_activity set steps = 1',
  'test_sessions set score = 1',
  'game_rounds set score = 1',
  'goals set target = 1',
])('a formal caregiver cannot update %s', async (change) => {
  expect(await server.queryAs(users.formal, `update ${change} returning 1`)).toEqual([]);
});

test('a failed transaction leaves no user id on its pooled connection', async () => {
  const failingQueries = Array.from({ length: 20 }, () => server.queryAs(users.senior, 'select 1 / 0'));
  await Promise.allSettled(failingQueries);
  const responses = await Promise.all(
    Array.from({ length: 20 }, () =>
      users.unrelatedSenior.request('GET', `/seniors/${users.senior.id}/tests`),
    ),
  );
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([403]));
});
