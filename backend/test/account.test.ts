import { describe, expect, test } from 'vitest';
import { correctEmail, setModerator } from '../app/services/accounts/administration';
import { startSuiteServer } from './support/suite';
import { extractCode, PASSWORD } from './support/users';

const server = await startSuiteServer();

describe('e-mail address', () => {
  test('its code confirms it, also when typed with a space', async () => {
    const senior = await server.createUser('senior');
    const code = extractCode(await server.waitForMail(senior.email));
    await senior.post('/me/confirm-email', { code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect([senior.emailConfirmed, (await senior.get('/me')).emailConfirmed]).toEqual([false, true]);
  });

  test('a resent code confirms it', async () => {
    const senior = await server.createUser('senior');
    await server.waitForJobs();
    await senior.post('/me/confirm-email/resend');
    const code = extractCode(await server.waitForMail(senior.email, 1));
    expect((await senior.post('/me/confirm-email', { code })).emailConfirmed).toBe(true);
  });

  test('changing it requires the password', async () => {
    const senior = await server.createUser('senior');
    expect(
      (await senior.request('PUT', '/me/email', { email: 'new@example.com', password: 'wrong' })).body.code,
    ).toBe('wrong_password');
  });

  test('the code of the old address does not confirm the new one', async () => {
    const senior = await server.createUser('senior');
    const code = extractCode(await server.waitForMail(senior.email));
    await senior.put('/me/email', { email: 'corrected@example.com', password: PASSWORD });
    expect((await senior.request('POST', '/me/confirm-email', { code })).status).toBe(400);
  });

  test('after the operator corrects it, it receives sign-in codes', async () => {
    const senior = await server.createUser('senior');
    await server.waitForJobs();
    await correctEmail(server.context, senior.email, 'locked-out@example.com');
    await server.anonymous.post('/auth/code', { email: 'locked-out@example.com' });
    expect((await server.waitForMail('locked-out@example.com')).text).toContain('to sign in');
  });
});

describe('roles', () => {
  test('PATCH /me ignores role and isModerator', async () => {
    const formal = await server.createUser('formal');
    expect(await formal.patch('/me', { role: 'senior', isModerator: true })).toMatchObject({
      role: 'formal',
      isModerator: false,
    });
  });

  test('the request role cannot update is_moderator', async () => {
    const formal = await server.createUser('formal');
    await expect(server.queryAs(formal, 'update users set is_moderator = true')).rejects.toThrow(
      'permission denied',
    );
  });

  test('the operator can make a formal caregiver a moderator', async () => {
    const formal = await server.createUser('formal');
    await setModerator(server.context, formal.email, true);
    expect((await formal.get('/me')).isModerator).toBe(true);
  });

  test('the operator cannot make an informal caregiver a moderator', async () => {
    const informal = await server.createUser('informal');
    await expect(setModerator(server.context, informal.email, true)).rejects.toThrow(
      'must have the role "formal"',
    );
  });
});
