import { randomUUID } from 'node:crypto';
import { addMinutes } from '@keenwell/domain/calendar';
import { expect, test } from 'vitest';
import {
  buildRecallSession,
  createAssignedSenior,
  listBadgeNames,
  saveRecallSession,
  saveRound,
} from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();

test('the server scores the answers and ignores a submitted score', async () => {
  const session = await saveRecallSession(await server.createUser('senior'), 5, {
    score: 10,
    band: 'normal',
  });
  expect(session).toMatchObject({ score: 5, maxScore: 10, band: 'concern' });
});

test('a completed session cannot be overwritten', async () => {
  const senior = await server.createUser('senior');
  const { id } = await saveRecallSession(senior, 5);
  expect((await senior.put(`/test-sessions/${id}`, buildRecallSession(senior, 10))).score).toBe(5);
});

test('an abandoned session is not scored and raises no badge', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  expect(await saveRecallSession(senior, 1, { status: 'abandoned' })).toMatchObject({
    score: null,
    band: null,
  });
  expect(await listBadgeNames(formal, senior)).toEqual([]);
});

test('sessions are ordered by finishedAt, not by arrival', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  await saveRecallSession(senior, 9);
  await saveRecallSession(senior, 2, { finishedAt: addMinutes(server.getNow(), -600) });
  expect(await listBadgeNames(formal, senior)).toEqual([]);
});

test('a set-aside session counts in no badge until it is restored', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  await saveRecallSession(senior, 4);
  const path = `/test-sessions/${(await saveRecallSession(senior, 3)).id}/set-aside`;
  await formal.put(path, { reason: 'The doorbell rang' });
  expect(await listBadgeNames(formal, senior)).toEqual(['test_concern:watch']);
  await formal.delete(path);
  expect(await listBadgeNames(formal, senior)).toEqual(['test_concern:concern']);
});

test('the senior cannot read why a session was set aside', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  const { id } = await saveRecallSession(senior, 4);
  await formal.put(`/test-sessions/${id}/set-aside`, { reason: 'Her son answered' });
  expect(await senior.get(`/test-sessions/${id}`)).toMatchObject({ setAside: true, setAsideReason: null });
});

test("orientation is scored in the senior's time zone", async () => {
  const senior = await server.createUser('senior', { timeZone: 'Pacific/Auckland' });
  const answers = ['Thursday', 'March', '2027', 'middle', 'night', 'Tuesday', 'April'];
  const session = await senior.put(
    `/test-sessions/${randomUUID()}`,
    buildRecallSession(senior, 0, { testType: 'orientation', answers }),
  );
  expect(session.score).toBe(10);
});

test('three good rounds raise the level of that game only', async () => {
  const senior = await server.createUser('senior');
  for (const score of [80, 90, 100]) await saveRound(senior, { score });
  const { levels } = await senior.get(`/seniors/${senior.id}/games`);
  expect(levels.map(({ level }) => level)).toEqual([2, 1, 1]);
});
