import { randomUUID } from 'node:crypto';
import { SCOPES } from '@keenwell/domain/enums';
import { describe, expect, test } from 'vitest';
import { saveGoal, saveRecallSession, saveRound, uploadDays } from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const createPair = async () => ({
  senior: await server.createUser('senior'),
  informal: await server.createUser('informal'),
});

const SCOPE_TABLES = {
  activity: 'daily_activity',
  tests: 'test_sessions',
  games: 'game_rounds',
  goals: 'goals',
};
const ALL_SCOPE_SETS = SCOPES.reduce((sets, scope) => sets.flatMap((set) => [set, [...set, scope]]), [[]]);

describe.each(ALL_SCOPE_SETS.map((scopes) => ({ scopes })))('a grant of $scopes', async ({ scopes }) => {
  const { senior, informal } = await createPair();
  await uploadDays(senior, [{ steps: 2500 }]);
  await saveRecallSession(senior, 9);
  await saveRound(senior);
  await saveGoal(senior);
  await saveGoal(senior, { type: 'game_sessions', target: 4 });
  if (scopes.length > 0) await senior.grantScopes(informal, scopes);

  test('opens exactly those routes', async () => {
    for (const scope of SCOPES) {
      expect((await informal.request('GET', `/seniors/${senior.id}/${scope}`)).status, scope).toBe(
        scopes.includes(scope) ? 200 : 403,
      );
    }
  });

  test('opens exactly those tables to unfiltered SQL', async () => {
    for (const scope of SCOPES) {
      const rows = await server.queryAs(informal, `select * from ${SCOPE_TABLES[scope]}`);
      expect(rows.length > 0, scope).toBe(scopes.includes(scope));
    }
  });

  if (scopes.includes('goals')) {
    test('gives goal progress only from granted scopes', async () => {
      const { items } = await informal.get(`/seniors/${senior.id}/goals`);
      expect(items.map(({ progress }) => progress)).toEqual([
        scopes.includes('activity') ? 50 : null,
        scopes.includes('games') ? 25 : null,
      ]);
    });
  }
});

describe('a revoked grant', () => {
  async function createRevokedGrant() {
    const { senior, informal } = await createPair();
    const { id } = await senior.grantScopes(informal, ['tests']);
    await senior.delete(`/grants/${id}`);
    return { senior, informal, id };
  }

  test('stays revoked when its creation is replayed', async () => {
    const { senior, informal, id } = await createRevokedGrant();
    expect(
      (await senior.put(`/grants/${id}`, { inviteCode: informal.inviteCode, scopes: ['tests'] })).status,
    ).toBe('revoked');
    expect((await informal.request('GET', `/seniors/${senior.id}/tests`)).status).toBe(403);
  });

  test('is listed without scopes until it is dismissed', async () => {
    const { informal, id } = await createRevokedGrant();
    expect((await informal.get('/grants')).items).toMatchObject([
      { displayName: 'Edith Clarke', scopes: [] },
    ]);
    await informal.post(`/grants/${id}/dismiss`);
    expect((await informal.get('/grants')).items).toEqual([]);
  });

  test('is replaced in the list by a new grant', async () => {
    const { senior, informal } = await createRevokedGrant();
    await senior.grantScopes(informal, ['games']);
    expect((await informal.get('/grants')).items).toMatchObject([{ scopes: ['games'] }]);
  });
});

test('an informal caregiver cannot widen their grant in SQL', async () => {
  const { senior, informal } = await createPair();
  await senior.grantScopes(informal, ['tests']);
  await expect(server.queryAs(informal, `update links set scopes = '{tests,activity}'`)).rejects.toThrow(
    'row-level security',
  );
});

test('a senior and a caregiver have one active link at most', async () => {
  const { senior, informal } = await createPair();
  await senior.grantScopes(informal, ['tests']);
  await expect(senior.grantScopes(informal, ['games'])).rejects.toThrow('already_linked');
});

describe('invite codes', () => {
  const lookUpCode = async (senior, inviteCode) =>
    (await senior.request('POST', '/invite-codes/lookup', { inviteCode })).body;

  test('a code matches in lower case and with a dash', async () => {
    const { senior, informal } = await createPair();
    const typedCode = ` ${informal.inviteCode.slice(0, 4)}-${informal.inviteCode.slice(4)} `.toLowerCase();
    expect(await lookUpCode(senior, typedCode)).toEqual({
      displayName: 'Tom Clarke',
      role: 'informal',
      org: null,
    });
  });

  test('an unknown, own or replaced code each has its own error', async () => {
    const { senior, informal } = await createPair();
    await informal.post('/me/invite-code');
    expect((await lookUpCode(senior, 'ZZZZZZZZ')).code).toBe('unknown_code');
    expect((await lookUpCode(senior, senior.inviteCode)).code).toBe('own_code');
    expect((await lookUpCode(senior, informal.inviteCode)).code).toBe('replaced_code');
  });

  test('ten unknown codes block further lookups', async () => {
    const { senior, informal } = await createPair();
    for (let attempt = 0; attempt < 10; attempt++) await lookUpCode(senior, 'ZZZZZZZZ');
    expect((await lookUpCode(senior, informal.inviteCode)).code).toBe('too_many_attempts');
  });
});

describe('an invitation', () => {
  async function createInvitation() {
    const { senior, informal } = await createPair();
    return {
      senior,
      informal,
      invitation: await informal.put(`/invitations/${randomUUID()}`, { inviteCode: senior.inviteCode }),
    };
  }

  test('exposes nothing about the senior', async () => {
    const { informal, invitation } = await createInvitation();
    expect(Object.keys(invitation)).toEqual(['id', 'status', 'expiresAt']);
    expect(await server.queryAs(informal, `select from users where role = 'senior'`)).toEqual([]);
  });

  test("gives the senior the caregiver's name and code", async () => {
    const { senior, informal } = await createInvitation();
    expect((await senior.get('/invitations')).items).toMatchObject([
      { caregiver: { displayName: 'Tom Clarke' }, inviteCode: informal.inviteCode },
    ]);
  });

  test('is removed when the senior shares', async () => {
    const { senior, informal } = await createInvitation();
    await senior.grantScopes(informal, ['goals']);
    expect((await senior.get('/invitations')).items).toEqual([]);
  });

  test('expires after 14 days', async () => {
    const { senior } = await createInvitation();
    server.advanceClock({ days: 14 });
    expect((await senior.get('/invitations')).items).toEqual([]);
  });
});
