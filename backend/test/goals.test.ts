import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildGoal, createAssignedSenior, saveGoal, uploadDays, uploadSteps } from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const listGoals = async (senior) => (await senior.get(`/seniors/${senior.id}/goals`)).items;

test('a goal that is reached today is at 100% and stays active', async () => {
  const senior = await server.createUser('senior');
  await saveGoal(senior, { target: '5,000' });
  await uploadDays(senior, [{ steps: 6000 }]);
  expect(await listGoals(senior)).toMatchObject([{ target: 5000, progress: 100, status: 'active' }]);
});

test("yesterday's steps do not count towards today", async () => {
  const senior = await server.createUser('senior');
  await saveGoal(senior);
  await uploadSteps(senior, [6000]);
  expect(await listGoals(senior)).toMatchObject([{ progress: 0, status: 'active' }]);
});

test('a replayed creation does not restore a deleted goal', async () => {
  const senior = await server.createUser('senior');
  const { id } = await saveGoal(senior);
  await senior.delete(`/goals/${id}`);
  await senior.put(`/goals/${id}`, buildGoal(senior));
  expect(await listGoals(senior)).toEqual([]);
});

test('a caregiver cannot create an active goal', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  expect((await formal.request('PUT', `/goals/${randomUUID()}`, buildGoal(senior))).status).toBe(403);
});

test("a replayed suggestion does not undo the senior's acceptance", async () => {
  const { senior, formal } = await createAssignedSenior(server);
  const path = `/goals/${randomUUID()}`;
  await formal.put(path, buildGoal(senior, { status: 'suggested' }));
  await senior.put(path, buildGoal(senior));
  expect(await formal.put(path, buildGoal(senior, { status: 'suggested' }))).toMatchObject({
    status: 'active',
    proposedBy: formal.id,
  });
});

test('a goal is completed once its end date has passed', async () => {
  const senior = await server.createUser('senior');
  await saveGoal(senior, { endDate: senior.today });
  server.advanceClock({ days: 1 });
  expect(await listGoals(senior)).toMatchObject([{ status: 'completed' }]);
});

test('an end date in the past is rejected', async () => {
  await expect(saveGoal(await server.createUser('senior'), { endDate: '2027-03-09' })).rejects.toThrow(
    '"field":"endDate"',
  );
});

test('a goal whose end date passed while it was queued offline is stored', async () => {
  const goal = await saveGoal(await server.createUser('senior'), {
    endDate: '2027-03-09',
    editedOn: '2027-03-05',
  });
  expect(goal.status).toBe('completed');
});

test('a changed target applies from the day of the change', async () => {
  const senior = await server.createUser('senior');
  const { id } = await saveGoal(senior);
  server.advanceClock({ days: 2 });
  await senior.put(`/goals/${id}`, buildGoal(senior, { target: 8000 }));
  server.advanceClock({ days: 1 });
  await uploadSteps(senior, [6000, 6000, 6000]);
  expect((await listGoals(senior))[0].adherence).toEqual({ metCount: 2, periodCount: 3 });
});

test('a replayed tap counts once, and stays undone after an undo', async () => {
  const senior = await server.createUser('senior');
  const goal = await saveGoal(senior, { type: 'custom', customLabel: 'Stretch', target: 2 });
  const saveTap = (undone) =>
    senior.put(`/goal-taps/${goal.id}`, { goalId: goal.id, date: senior.today, undone });
  for (const undone of [false, false]) await saveTap(undone);
  expect((await listGoals(senior))[0].progress).toBe(50);
  for (const undone of [true, false]) await saveTap(undone);
  expect((await listGoals(senior))[0].progress).toBe(0);
});
