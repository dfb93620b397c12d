import { describe, expect, test } from 'vitest';
import { ApiClient } from './support/client';
import { startSuiteServer } from './support/suite';
import { extractCode, PASSWORD } from './support/users';

const server = await startSuiteServer();
const logIn = (email, password) => server.anonymous.request('POST', '/auth/login', { email, password });
const verifyCode = (email, code) => server.anonymous.request('POST', '/auth/code/verify', { email, code });

describe('with a password', () => {
  test('an address matches in any case and with surrounding spaces', async () => {
    await server.createUser('senior', { email: 'Edith@Example.com' });
    expect((await logIn(' EDITH@example.com ', PASSWORD)).status).toBe(200);
  });

  test('an address can be registered only once', async () => {
    const { email } = await server.createUser('senior');
    const response = await server.anonymous.request('POST', '/auth/register', {
      email,
      password: PASSWORD,
      role: 'formal',
    });
    expect(response).toMatchObject({ status: 409, body: { field: 'email' } });
  });

  test('a wrong password and an unknown address get the same 400', async () => {
    const { email } = await server.createUser('senior');
    const wrongPassword = await logIn(email, 'not the one');
    expect(wrongPassword.status).toBe(400);
    expect((await logIn('unknown@example.com', PASSWORD)).body).toEqual(wrongPassword.body);
  });

  test('ten wrong passwords, even in parallel, block password login for 15 minutes', async () => {
    const { email } = await server.createUser('senior');
    const responses = await Promise.all(Array.from({ length: 13 }, () => logIn(email, 'not the one')));
    expect(responses.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await logIn(email, PASSWORD)).status).toBe(429);
    server.advanceClock({ minutes: 16 });
    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });
});

describe('with a code', () => {
  async function requestCode() {
    const senior = await server.createUser('senior');
    await senior.confirmEmail();
    await server.anonymous.post('/auth/code', { email: senior.email });
    return { senior, code: extractCode(await server.waitForMail(senior.email, 1)) };
  }

  test('a code works once', async () => {
    const { senior, code } = await requestCode();
    expect((await verifyCode(senior.email, code)).status).toBe(200);
    expect((await verifyCode(senior.email, code)).body.code).toBe('expired_code');
  });

  test('a code expires after five wrong attempts', async () => {
    const { senior, code } = await requestCode();
    for (let attempt = 0; attempt < 5; attempt++) {
      expect((await verifyCode(senior.email, code === '000000' ? '111111' : '000000')).body.code).toBe(
        'wrong_code',
      );
    }
    expect((await verifyCode(senior.email, code)).body.code).toBe('expired_code');
  });

  test('a code expires after 15 minutes', async () => {
    const { senior, code } = await requestCode();
    server.advanceClock({ minutes: 16 });
    expect((await verifyCode(senior.email, code)).body.code).toBe('expired_code');
  });

  test('an unknown address gets the same response as a known one', async () => {
    const { email } = await server.createUser('senior');
    expect(await server.anonymous.post('/auth/code', { email: 'unknown@example.com' })).toEqual(
      await server.anonymous.post('/auth/code', { email }),
    );
  });

  test('an unconfirmed address is sent no sign-in code', async () => {
    const { email } = await server.createUser('senior');
    await server.anonymous.post('/auth/code', { email });
    await server.waitForJobs();
    expect(server.listMails(email).map(({ text }) => text)).toEqual([
      expect.stringContaining('to confirm your e-mail address'),
    ]);
  });

  test('a confirmation code does not sign in', async () => {
    const { email } = await server.createUser('senior');
    expect((await verifyCode(email, extractCode(await server.waitForMail(email)))).status).toBe(400);
  });

  test('after signing in with a code, a new password needs no current password', async () => {
    const { senior, code } = await requestCode();
    await new ApiClient(server, (await verifyCode(senior.email, code)).body).put('/me/password', {
      password: 'a new password',
    });
    expect((await logIn(senior.email, 'a new password')).status).toBe(200);
  });
});

describe('changing the password', () => {
  test('a password session must give the current password', async () => {
    const senior = await server.createUser('senior');
    expect((await senior.request('PUT', '/me/password', { password: 'a new password' })).body.code).toBe(
      'password_required',
    );
  });

  test('ends every other session', async () => {
    const senior = await server.createUser('senior');
    const otherDevice = new ApiClient(server, await senior.logIn());
    await senior.put('/me/password', { password: 'a new password', currentPassword: PASSWORD });
    expect((await otherDevice.request('GET', '/me')).status).toBe(401);
    expect((await senior.request('GET', '/me')).status).toBe(200);
  });
});
