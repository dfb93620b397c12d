import { randomUUID } from 'node:crypto';
import { LIMITS } from '@keenwell/domain/limits';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRouteCases } from './support/route-cases';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const { users, authenticatedCases } = await createRouteCases(server);
const { paths: documentedPaths } = await server.anonymous.get('/openapi.json');
await server.waitForJobs();

const DEEPLY_NESTED = JSON.parse('['.repeat(2000) + ']'.repeat(2000));
const { email } = users.senior;
const PUBLIC_CASES = Object.entries({
  '/auth/register': { email: 'new@example.com', password: 'a long walk', role: 'senior' },
  '/auth/login': { email: 'new@example.com', password: 'a long walk' },
  '/auth/code': { email },
  '/auth/code/verify': { email, code: '123456' },
  '/auth/refresh': { refreshToken: 'unknown' },
  '/auth/logout': { refreshToken: 'unknown' },
}).map(([path, body]) => ({ route: `POST ${path}`, method: 'POST', path, body, allowed: [] }));

/** Returns values that `schema`, a JSON schema, must reject. Secrets are only hashed, so they may contain NUL. */
function listInvalidValues(schema, fieldName) {
  const values = [{ unexpected: 'object' }, DEEPLY_NESTED];
  if (!/password|refreshToken/i.test(fieldName)) values.push('a\0b');
  for (const { format, maxLength, maximum, minimum, enum: options } of schema.anyOf ?? [schema]) {
    if (format === 'date') values.push('2027-02-30', '0000-01-01', '9999-12-31');
    if (format === 'date-time') values.push('2027-02-30T25:00:00Z', '0000-01-01T00:00:00Z');
    if (maxLength) values.push('a'.repeat(maxLength + 1));
    if (maximum !== undefined) values.push(maximum + 1, minimum - 1);
    if (options) values.push('unknown');
  }
  return values;
}

/** Yields copies of `value` in each of which one field, at any depth, is invalid. */
function* generateInvalidCopies(value, schema, fieldName = '') {
  const { properties, items, maxItems } = schema.anyOf?.[0] ?? schema;
  if (properties) {
    yield* ['text', [1]];
    for (const name of Object.keys(properties)) {
      for (const copy of generateInvalidCopies(value?.[name], properties[name], name))
        yield { ...value, [name]: copy };
    }
  } else if (items) {
    yield 'text';
    if (maxItems) yield Array(maxItems + 1).fill(value?.[0]);
    for (const copy of generateInvalidCopies(value?.[0], items)) yield [copy];
  } else {
    yield* listInvalidValues(schema, fieldName);
  }
}

function* generateInvalidRequests({ route, method, path, body }) {
  const { requestBody, parameters = [] } = documentedPaths[route.split(' ')[1]][method.toLowerCase()];
  if (requestBody) {
    for (const copy of generateInvalidCopies(body, requestBody.content['application/json'].schema))
      yield { path, body: copy };
  }
  for (const { name, in: location, schema } of parameters) {
    for (const value of listInvalidValues(schema, name).filter((invalid) => typeof invalid === 'string')) {
      const url = new URL(path, server.url);
      if (location === 'query') url.searchParams.set(name, value);
      else url.pathname = url.pathname.replace(/[0-9a-f-]{36}/, encodeURIComponent(value));
      yield { path: url.pathname + url.search, body };
    }
  }
}

async function hashDatabase() {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'app'`);
  return server.query(
    tables
      .map(
        ({ tablename }) =>
          `select '${tablename}' as name, sum(hashtext(record::text)) from ${tablename} record`,
      )
      .join(' union all '),
  );
}

test.each([...PUBLIC_CASES, ...authenticatedCases])(
  '$route rejects invalid input and changes nothing',
  async (routeCase) => {
    const client = users[routeCase.allowed[0]] ?? server.anonymous;
    const hashesBefore = await hashDatabase();
    for (const { path, body } of generateInvalidRequests(routeCase)) {
      const response = await client.request(routeCase.method, path, body);
      // An upload reports an impossible day in its response instead of failing.
      const isRejected = response.status === 400 || response.body.rejected?.length === 1;
      expect(isRejected, `${response.status} for ${path} ${JSON.stringify(body)?.slice(0, 300)}`).toBe(true);
    }
    expect(await hashDatabase()).toEqual(hashesBefore);
  },
);

test('arbitrary JSON in any field of a body gives no server error', async () => {
  const casesWithBody = authenticatedCases.filter(({ body, route }) => body && !route.includes('/me/'));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...casesWithBody),
      fc.nat(),
      fc.jsonValue({ stringUnit: 'binary' }),
      async ({ method, path, body, allowed }, index, value) => {
        const names = Object.keys(body);
        expect(
          (await users[allowed[0]].request(method, path, { ...body, [names[index % names.length]]: value }))
            .status,
        ).toBeLessThan(500);
      },
    ),
    { seed: 13, numRuns: 400 },
  );
});

test('a body over 1 MB is rejected', async () => {
  expect(
    (await users.senior.request('PATCH', '/me', { displayName: 'a'.repeat(LIMITS.bodyBytes) })).body.code,
  ).toBe('too_large');
});

test.each([
  'not JSON',
  'null',
  JSON.stringify(DEEPLY_NESTED),
  '{"type":"unknown"}',
  '{"type":"message:send"}',
  ...['', 'a\0b', 'a'.repeat(LIMITS.shortTextLength + 1), 7].map((body) =>
    JSON.stringify({ type: 'message:send', data: { id: randomUUID(), threadId: randomUUID(), body } }),
  ),
])('an invalid frame gets a validation error (%#)', async (frame) => {
  const socket = await users.informal.openSocket();
  socket.webSocket.send(frame);
  expect((await socket.waitForFrame('error')).code).toBe('invalid');
});

test('a frame over 64 KB closes the socket', async () => {
  const socket = await users.informal.openSocket();
  socket.webSocket.send('a'.repeat(LIMITS.frameBytes + 1));
  expect(await socket.waitForClose()).toBe(1009);
});
