import { randomUUID } from 'node:crypto';
import { ActivityList } from '@keenwell/domain/api/activity';
import { CaseloadRow } from '@keenwell/domain/api/caseload';
import { addDays } from '@keenwell/domain/calendar';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addColleague,
  createAssignedSenior,
  DECLINING_STEPS,
  getCaseloadRow,
  repeatValue,
  saveGoal,
  saveRecallSession,
  saveRound,
  uploadDays,
  uploadSteps,
} from './support/fixtures';
import { expectStatusIsCurrent } from './support/status';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const listPayloads = async (formal, senior) =>
  (await formal.get(`/seniors/${senior.id}/timeline`)).items.map(({ payload }) => payload);

test.each([
  ['an upload', (senior) => uploadSteps(senior, DECLINING_STEPS)],
  ['a test session', (senior) => saveRecallSession(senior, 5)],
  ['a game round', saveRound],
  ['a goal', saveGoal],
])('%s sends the caregiver the current caseload row', async (_name, write) => {
  const { senior, formal } = await createAssignedSenior(server);
  const socket = await formal.openSocket();
  await write(senior);
  expect(await socket.waitForFrame('status:changed')).toEqual(await getCaseloadRow(formal, senior));
});

test('the responses that skip validation match their schemas exactly', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, DECLINING_STEPS);
  await formal.post(`/alerts/${(await getCaseloadRow(formal, senior)).badges[0].id}/handle`);
  const row = await getCaseloadRow(formal, senior);
  const activity = await formal.get(`/seniors/${senior.id}/activity`);
  expect(row).toEqual(CaseloadRow.parse(row));
  expect(activity).toEqual(ActivityList.parse(activity));
});

test('the status row equals a new evaluation after concurrent uploads', async () => {
  const { senior } = await createAssignedSenior(server);
  await uploadSteps(senior, repeatValue(6000, 37));
  const day = fc.record({
    date: fc.integer({ min: -8, max: 0 }).map((offset) => addDays(senior.today, offset)),
    steps: fc.integer({ min: 0, max: 7000 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(day, { maxLength: 5 }), { minLength: 4, maxLength: 8 }),
      async (uploads) => {
        await Promise.all(uploads.map((days) => uploadDays(senior, days)));
        await expectStatusIsCurrent(server.context, senior.id);
      },
    ),
    { seed: 7, numRuns: 25 },
  );
});

describe('after an assignment ends', () => {
  test('its caregiver receives no frame about that senior', async () => {
    const { senior, formal, assignment } = await createAssignedSenior(server);
    const otherSenior = await server.createUser('senior');
    await otherSenior.assignCaregiver(formal);
    const socket = await formal.openSocket();
    await senior.delete(`/assignments/${assignment.id}`);
    await socket.waitForFrame('access:changed');

    await uploadSteps(senior, DECLINING_STEPS);
    // Frames are ordered, so any frame about `senior` would arrive before this one.
    await saveRound(otherSenior);
    await socket.waitForFrame('status:changed', ({ id }) => id === otherSenior.id);
    expect(socket.frames).toEqual([]);
  });

  test("its caregiver's updates contain no event of that senior", async () => {
    const { senior, formal, assignment } = await createAssignedSenior(server);
    await saveRound(senior);
    await formal.delete(`/assignments/${assignment.id}`);
    expect((await formal.get('/updates')).items).toEqual([]);
  });
});

describe('the timeline', () => {
  test('merges consecutive syncs into one event', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    for (const steps of [100, 200, 300]) await uploadDays(senior, [{ steps }]);
    expect(await listPayloads(formal, senior)).toEqual([
      { kind: 'synced', syncCount: 3 },
      { kind: 'assigned' },
    ]);
  });

  test('gets no event from an upload that changes no value', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    for (const steps of [100, 100]) await uploadDays(senior, [{ steps }]);
    expect((await listPayloads(formal, senior))[0]).toEqual({ kind: 'synced', syncCount: 1 });
  });

  test("does not let a colleague overwrite or delete another caregiver's note", async () => {
    const { senior, formal } = await createAssignedSenior(server);
    const colleague = await addColleague(senior);
    const { id } = await formal.put(`/notes/${randomUUID()}`, { seniorId: senior.id, body: 'Original' });
    expect(
      (await colleague.request('PUT', `/notes/${id}`, { seniorId: senior.id, body: 'Changed' })).status,
    ).toBe(403);
    expect((await colleague.request('DELETE', `/notes/${id}`)).status).toBe(403);
  });
});

describe('updates', () => {
  test('are paged without gaps or duplicates', async () => {
    const { senior, formal } = await createAssignedSenior(server);
    for (let index = 0; index < 40; index++) {
      await saveRound(senior);
      await uploadDays(senior, [{ steps: index }]);
      if (index === 20) server.advanceClock({ days: 2.5 });
    }
    const firstPage = await formal.get('/updates');
    const secondPage = await formal.get(`/updates?cursor=${firstPage.nextCursor}`);
    const storedEvents = await server.query(
      'select id from events where senior_id = $1 order by occurred_at desc, id desc',
      [senior.id],
    );
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => ({ id }))).toEqual(storedEvents);
    expect(secondPage.nextCursor).toBeUndefined();
  });

  test('keep the latest seenUntil', async () => {
    const formal = await server.createUser('formal');
    await formal.put('/updates/seen', { seenUntil: '2027-03-09T00:00:00Z' });
    await formal.put('/updates/seen', { seenUntil: '2027-03-08T00:00:00Z' });
    expect((await formal.get('/updates')).seenUntil).toBe('2027-03-09T00:00:00.000Z');
  });
});
