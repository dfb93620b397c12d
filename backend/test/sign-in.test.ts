import { describe, expect, test } from 'vitest';
import { Client, codeIn, PASSWORD } from './support/people';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const logIn = (email, password) => server.nobody.send('POST', '/auth/login', { email, password });
const refresh = ({ refreshToken }) => server.nobody.send('POST', '/auth/refresh', { refreshToken });

describe('passwords', () => {
  test('an address works in any case and with stray spaces, and is taken once', async () => {
    await server.signUp('senior', { email: 'Edith@Example.com' });
    expect((await logIn(' EDITH@example.com ', PASSWORD)).status).toBe(200);
    const again = await server.nobody.send('POST', '/auth/register', {
      email: 'edith@example.com',
      password: PASSWORD,
      role: 'formal',
    });
    expect(again).toMatchObject({ status: 409, body: { field: 'email' } });
  });

  test('a wrong password and an unknown address get the same 400', async () => {
    const { email } = await server.signUp('senior');
    const wrong = await logIn(email, 'not the one');
    expect(wrong.status).toBe(400);
    expect((await logIn('nobody@example.com', PASSWORD)).body).toEqual(wrong.body);
  });

  test('ten wrong passwords, even at once, close the account for 15 minutes', async () => {
    const { email } = await server.signUp('senior');
    const answers = await Promise.all(Array.from({ length: 13 }, () => logIn(email, 'not the one')));
    expect(answers.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await logIn(email, PASSWORD)).status).toBe(429);
    server.advance({ minutes: 16 });
    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('five refreshes at once all work, and so does a retry hours after a lost reply', async () => {
    const { tokens } = await server.signUp('senior');
    const answers = await Promise.all(Array.from({ length: 5 }, () => refresh(tokens)));
    server.advance({ hours: 5 });
    answers.push(await refresh(tokens));
    for (const { body } of answers) expect((await refresh(body)).status).toBe(200);
  });

  test('an old refresh token ends a minute after its successor is first used', async () => {
    const { tokens } = await server.signUp('senior');
    await refresh((await refresh(tokens)).body);
    expect((await refresh(tokens)).status).toBe(200);
    server.advance({ minutes: 1.1 });
    expect((await refresh(tokens)).status).toBe(401);
  });

  test.each([
    ['senior', 179, 200],
    ['senior', 181, 401],
    ['formal', 29, 200],
    ['formal', 31, 401],
  ])('a %s who is away for %i days gets %i', async (role, days, status) => {
    const { tokens } = await server.signUp(role);
    server.advance({ days });
    expect((await refresh(tokens)).status).toBe(status);
  });

  test('an access token lasts 15 minutes, on REST and on the socket', async () => {
    const client = new Client(server, (await server.signUp('senior')).tokens);
    server.advance({ minutes: 16 });
    expect((await client.send('GET', '/me')).status).toBe(401);
    expect(await (await client.connect()).closed).toBe(4401);
  });

  test('signing out closes the socket, ends the access token and removes the device token', async () => {
    const senior = await server.signUp('senior');
    const otherDevice = await new Client(server, await senior.logIn()).connect();
    const socket = await senior.connect();
    const deviceTokens = () => server.sql('select from app.device_tokens where user_id = $1', [senior.id]);
    await senior.put('/me/device-token', { token: 'phone', platform: 'ios' });
    expect(await deviceTokens()).toHaveLength(1);

    await server.nobody.post('/auth/logout', senior.tokens);

    expect(await socket.closed).toBe(4401);
    expect(await (await senior.connect()).closed).toBe(4401);
    expect((await senior.send('GET', '/me')).status).toBe(401);
    expect(await deviceTokens()).toHaveLength(0);
    otherDevice.send('ping');
    expect(await otherDevice.next('pong')).toEqual({ live: true });
  });
});

describe('confirming the address', () => {
  const confirm = (person, code) => person.send('POST', '/me/confirm-email', { code });
  async function newcomer() {
    const senior = await server.signUp('senior');
    return { senior, code: codeIn(await server.mailTo(senior.email)) };
  }

  test('the mailed code confirms it, typed with a space too', async () => {
    const { senior, code } = await newcomer();
    expect(senior.emailConfirmed).toBe(false);
    await confirm(senior, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await senior.get('/me')).emailConfirmed).toBe(true);
  });

  test('a code ends after five wrong tries', async () => {
    const { senior, code } = await newcomer();
    for (let tries = 0; tries < 5; tries++) {
      expect((await confirm(senior, code === '000000' ? '111111' : '000000')).body.code).toBe('wrong_code');
    }
    expect((await confirm(senior, code)).body.code).toBe('expired_code');
  });

  test('a code ends after 15 minutes, and a new one can be asked for', async () => {
    const { senior, code } = await newcomer();
    server.advance({ minutes: 16 });
    expect((await confirm(senior, code)).body.code).toBe('expired_code');
    await senior.post('/me/confirm-email/resend');
    expect((await confirm(senior, codeIn(await server.mailTo(senior.email, 2)))).status).toBe(200);
  });
});

test('nobody can change their own role or make themselves a moderator', async () => {
  const formal = await server.signUp('formal');
  expect(await formal.patch('/me', { role: 'senior', isModerator: true })).toMatchObject({
    role: 'formal',
    isModerator: false,
  });
  await expect(server.sqlAs(formal, 'update app.users set is_moderator = true')).rejects.toThrow(
    'permission denied',
  );
});
