import { describe, expect, test } from 'vitest';
import { serverForFile } from './support/suite';

// Each file in access/ has a default export that makes its subject's records in the world below, and gives one
// case for each of its routes: `'PUT /goals/{id}': { path, body, allowed }`. `allowed` names the callers who may
// use it; everyone else must be refused. `'anyone'` stands for a route that needs no sign-in.
const subjects = import.meta.glob('./access/*.ts', { eager: true, import: 'default' });

const server = await serverForFile();
const ROLE_OF = {
  senior: 'senior',
  formal: 'formal',
  informal: 'informal',
  strangerSenior: 'senior',
  strangerFormal: 'formal',
  strangerInformal: 'informal',
  endedFormal: 'formal',
  endedInformal: 'informal',
};
const people = {};
for (const [name, role] of Object.entries(ROLE_OF)) people[name] = await server.signUp(role);
const { senior } = people;
const EVERY_SCOPE = ['activity', 'tests', 'games', 'goals'];
const world = {
  server,
  ...people,
  everyone: Object.keys(people),
  everyoneWhoIs: (...roles) => Object.keys(people).filter((name) => roles.includes(ROLE_OF[name])),
  assignment: await senior.assign(people.formal),
  grant: await senior.grant(people.informal, EVERY_SCOPE),
};
const endedAssignment = await senior.assign(people.endedFormal);
const endedGrant = await senior.grant(people.endedInformal, EVERY_SCOPE);

const cases = {};
for (const subject of Object.values(subjects)) Object.assign(cases, await subject(world));
await senior.delete(`/assignments/${endedAssignment.id}`);
await senior.delete(`/grants/${endedGrant.id}`);

test('every route has a case', async () => {
  const { paths } = await server.nobody.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(cases).sort()).toEqual(routes.sort());
});

test.each(Object.entries(cases).filter(([, rule]) => rule !== 'anyone'))(
  '%s refuses all others',
  async (route, rule) => {
    const [method, pattern] = route.split(' ');
    const statusFor = async (caller) => (await caller.send(method, rule.path ?? pattern, rule.body)).status;
    const expected = { nobody: 401 };
    const seen = { nobody: await statusFor(server.nobody) };
    for (const [name, person] of Object.entries(people)) {
      const allowed = rule.allowed.includes(name);
      // An allowed write would change the world for the other cases. Each subject's own tests make those.
      if (allowed && method !== 'GET') continue;
      expected[name] = allowed ? 200 : 403;
      seen[name] = await statusFor(person);
    }
    expect(seen).toEqual(expected);
  },
);

const tables = await server.sql(
  `select relname as name, relrowsecurity as secured from pg_class where relnamespace = 'app'::regnamespace and relkind = 'r'`,
);

describe.each(tables)('table $name', ({ name, secured }) => {
  test("has row security, and an unfiltered SELECT shows outsiders none of the senior's rows", async () => {
    expect(secured).toBe(true);
    for (const outsider of world.everyone.filter((who) => /^(stranger|ended)/.test(who))) {
      // A caregiver keeps the record of their own ended link.
      if (name === 'links' && outsider.startsWith('ended')) continue;
      const rows = await server.sqlAs(people[outsider], `select * from app.${name}`);
      expect(JSON.stringify(rows), outsider).not.toContain(senior.id);
    }
  });
});
