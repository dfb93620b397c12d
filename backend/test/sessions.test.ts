import { describe, expect, test } from 'vitest';
import { ApiClient } from './support/client';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const refreshTokens = ({ refreshToken }) =>
  server.anonymous.request('POST', '/auth/refresh', { refreshToken });

test('five parallel refreshes with one token all return working tokens', async () => {
  const { tokens } = await server.createUser('senior');
  const responses = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(tokens)));
  for (const { body } of responses) expect((await refreshTokens(body)).status).toBe(200);
});

test('a refresh can be retried hours after its response was lost', async () => {
  const { tokens } = await server.createUser('senior');
  await refreshTokens(tokens);
  server.advanceClock({ hours: 5 });
  expect((await refreshTokens(tokens)).status).toBe(200);
});

test('a refresh token expires one minute after its successor is first used', async () => {
  const { tokens } = await server.createUser('senior');
  await refreshTokens((await refreshTokens(tokens)).body);
  expect((await refreshTokens(tokens)).status).toBe(200);
  server.advanceClock({ minutes: 1.1 });
  expect((await refreshTokens(tokens)).status).toBe(401);
});

test.each([
  ['senior', 179, 200],
  ['senior', 181, 401],
  ['formal', 29, 200],
  ['formal', 31, 401],
])('a refresh by a %s user after %i idle days returns %i', async (role, days, expectedStatus) => {
  const { tokens } = await server.createUser(role);
  server.advanceClock({ days });
  expect((await refreshTokens(tokens)).status).toBe(expectedStatus);
});

test('an access token expires after 15 minutes, on REST and on the socket', async () => {
  const client = new ApiClient(server, (await server.createUser('senior')).tokens);
  server.advanceClock({ minutes: 16 });
  expect((await client.request('GET', '/me')).status).toBe(401);
  expect(await (await client.openSocket()).waitForClose()).toBe(4401);
});

describe('logging out', () => {
  test('revokes the access token', async () => {
    const senior = await server.createUser('senior');
    await server.anonymous.post('/auth/logout', senior.tokens);
    expect((await senior.request('GET', '/me')).status).toBe(401);
    expect((await senior.request('DELETE', '/account')).status).toBe(401);
  });

  test("closes that session's socket and no other", async () => {
    const senior = await server.createUser('senior');
    const socket = await senior.openSocket();
    const otherSocket = await new ApiClient(server, await senior.logIn()).openSocket();
    await server.anonymous.post('/auth/logout', senior.tokens);
    expect(await socket.waitForClose()).toBe(4401);
    otherSocket.sendFrame('ping');
    expect(await otherSocket.waitForFrame('pong')).toEqual({ live: true });
  });

  test('deletes the device token', async () => {
    const senior = await server.createUser('senior');
    const listDeviceTokens = () => server.query('select from device_tokens where user_id = $1', [senior.id]);
    await senior.put('/me/device-token', { token: 'phone', platform: 'ios' });
    expect(await listDeviceTokens()).toHaveLength(1);
    await server.anonymous.post('/auth/logout', senior.tokens);
    expect(await listDeviceTokens()).toHaveLength(0);
  });
});
