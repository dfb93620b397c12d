import { randomUUID } from 'node:crypto';
import { addDays } from '@keenwell/domain/calendar';
import { describe, expect, test } from 'vitest';
import {
  addColleague,
  createAssignedSenior,
  DECLINING_STEPS,
  getCaseloadRow,
  listBadgeNames,
  repeatValue,
  saveRecallSession,
  uploadDays,
  uploadSteps,
} from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();

async function createLowStepsAlert() {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, DECLINING_STEPS);
  return { senior, formal, alertPath: `/alerts/${(await getCaseloadRow(formal, senior)).badges[0].id}` };
}

test('a decline raises an alert with its figures and start date', async () => {
  const { senior, formal } = await createLowStepsAlert();
  expect((await getCaseloadRow(formal, senior)).badges).toMatchObject([
    {
      kind: 'low_steps',
      severity: 'concern',
      handled: false,
      startedOn: '2027-03-10',
      figures: { weekMean: 2000, usual: 6000, daysRecorded: 7 },
    },
  ]);
});

test('the usual is found across a gap of two months', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, [...repeatValue(6000, 14), ...repeatValue(null, 60), ...repeatValue(2000, 7)]);
  expect(await listBadgeNames(formal, senior)).toEqual(['low_steps:concern']);
});

test('the scheduled evaluation raises "No sync" alone after 72 hours without data', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, repeatValue(6000, 37));
  await uploadDays(senior, [{ steps: 6000 }]);
  server.advanceClock({ hours: 71.9 });
  await server.runScheduledEvaluation();
  expect(await listBadgeNames(formal, senior)).toEqual([]);
  server.advanceClock({ hours: 0.2 });
  await server.runScheduledEvaluation();
  expect(await listBadgeNames(formal, senior)).toEqual(['no_sync:watch']);
});

test('concurrent scheduled evaluations process each senior once', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  const { version } = await getCaseloadRow(formal, senior);
  server.advanceClock({ days: 4 });
  await Promise.all([server.runScheduledEvaluation(), server.runScheduledEvaluation()]);
  expect((await getCaseloadRow(formal, senior)).version).toBe(version + 1);
});

test('noting that a senior uses no wearable resolves "No sync"', async () => {
  const { senior, formal } = await createAssignedSenior(server);
  server.advanceClock({ days: 4 });
  await server.runScheduledEvaluation();
  expect(await listBadgeNames(formal, senior)).toEqual(['no_sync:watch']);
  expect(await formal.put(`/seniors/${senior.id}/wearable-use`, { usesWearable: false })).toMatchObject({
    badges: [],
    dataState: 'uses_none',
  });
});

describe('handling', () => {
  test('keeps the badge, removes the senior from Attention and defaults the follow-up to 7 days', async () => {
    const { formal, alertPath } = await createLowStepsAlert();
    expect(await formal.post(`${alertPath}/handle`)).toMatchObject({
      triage: { group: 'rest' },
      badges: [{ handled: true, handling: { followUpOn: '2027-03-17' } }],
    });
  });

  test('can be undone', async () => {
    const { formal, alertPath } = await createLowStepsAlert();
    await formal.post(`${alertPath}/handle`);
    expect(await formal.delete(`${alertPath}/handle`)).toMatchObject({
      triage: { group: 'concern' },
      badges: [{ handled: false }],
    });
  });

  test('returns the senior to Attention on the follow-up date', async () => {
    const { senior, formal, alertPath } = await createLowStepsAlert();
    await formal.post(`${alertPath}/handle`, { followUpOn: '2027-03-11' });
    server.advanceClock({ days: 1 });
    await server.runScheduledEvaluation();
    expect((await getCaseloadRow(formal, senior)).triage.group).toBe('follow_up');
  });

  test('returns the senior to Attention when the mean falls by a quarter', async () => {
    const { senior, formal, alertPath } = await createLowStepsAlert();
    await formal.post(`${alertPath}/handle`);
    await uploadSteps(senior, repeatValue(1500, 7));
    expect(await getCaseloadRow(formal, senior)).toMatchObject({
      triage: { group: 'concern' },
      badges: [{ handled: false }],
    });
  });

  test("reaches a colleague's socket with its author and note", async () => {
    const { senior, formal, alertPath } = await createLowStepsAlert();
    const socket = await (await addColleague(senior)).openSocket();
    await formal.post(`${alertPath}/handle`, { outcome: 'spoke', note: 'Sore knee' });
    const { badges } = await socket.waitForFrame('status:changed');
    expect(badges[0].handling).toMatchObject({
      handledByName: 'Nora Quinn',
      outcome: 'spoke',
      note: 'Sore knee',
    });
  });
});

test('an accepted level is not raised again by further days at that level', async () => {
  const { senior, formal, alertPath } = await createLowStepsAlert();
  await formal.post(`${alertPath}/accept-level`);
  server.advanceClock({ days: 2 });
  await uploadSteps(senior, [2000, 2000]);
  expect(await getCaseloadRow(formal, senior)).toMatchObject({ badges: [], usualSteps: 2000 });
});

describe('a pause', () => {
  const savePause = (formal, senior) =>
    formal.put(`/pauses/${randomUUID()}`, {
      seniorId: senior.id,
      reason: 'hospital',
      from: senior.today,
      to: addDays(senior.today, 9),
    });

  test('silences activity alerts but not test alerts', async () => {
    const { senior, formal } = await createLowStepsAlert();
    await savePause(formal, senior);
    server.advanceClock({ days: 5 });
    await saveRecallSession(senior, 3);
    expect(await listBadgeNames(formal, senior)).toEqual(['test_concern:watch']);
  });

  test('shows a lasting decline again when it ends', async () => {
    const { senior, formal } = await createLowStepsAlert();
    await formal.delete(`/pauses/${(await savePause(formal, senior)).id}`);
    expect(await listBadgeNames(formal, senior)).toEqual(['low_steps:concern']);
  });
});

describe('alert mail', () => {
  async function listMailsAfterConcerns(notificationSettings) {
    const { senior, formal } = await createAssignedSenior(server);
    await formal.confirmEmail();
    await formal.patch('/me/notifications', notificationSettings);
    for (const correctCount of [5, 4, 3]) {
      await saveRecallSession(senior, correctCount);
      await server.waitForJobs();
    }
    return server.listMails(formal.email).slice(1);
  }

  test('is sent once per concern-level alert, without a name or health detail', async () => {
    const mails = await listMailsAfterConcerns({});
    expect(mails).toHaveLength(1);
    expect(mails[0].subject + mails[0].text).not.toMatch(/Edith|Clarke|recall|test|steps/i);
  });

  test('is not sent when it is switched off', async () => {
    expect(await listMailsAfterConcerns({ alertMail: false })).toEqual([]);
  });
});

test('the caseload is ordered by concern, watch, then the rest', async () => {
  const { senior: concernSenior, formal } = await createLowStepsAlert();
  const [restSenior, watchSenior] = [
    await server.createUser('senior', { displayName: 'Ada' }),
    await server.createUser('senior', { displayName: 'Bea' }),
  ];
  await restSenior.assignCaregiver(formal);
  await watchSenior.assignCaregiver(formal);
  await saveRecallSession(watchSenior, 2);
  expect((await formal.get('/seniors')).items.map(({ id }) => id)).toEqual([
    concernSenior.id,
    watchSenior.id,
    restSenior.id,
  ]);
});
