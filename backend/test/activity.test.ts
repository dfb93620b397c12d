import { addDays, addMinutes } from '@keenwell/domain/calendar';
import { expect, test } from 'vitest';
import {
  createAssignedSenior,
  getCaseloadRow,
  repeatValue,
  uploadDays,
  uploadSteps,
} from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const listDays = async (senior) => (await senior.get(`/seniors/${senior.id}/activity`)).items;

test('a repeated or partial upload neither duplicates nor erases a day', async () => {
  const senior = await server.createUser('senior');
  await uploadDays(senior, [{ steps: 4000, sleepMinutes: 420 }]);
  await uploadDays(senior, [{ steps: 4000, sleepMinutes: 420 }]);
  await uploadDays(senior, [{ steps: 6000 }]);
  expect(await listDays(senior)).toMatchObject([{ steps: 6000, sleepMinutes: 420, restingHr: null }]);
});

test('the later readAt wins, whatever the arrival order or the value', async () => {
  const senior = await server.createUser('senior');
  await uploadDays(senior, [{ date: '2027-03-08', steps: 9000, readAt: '2027-03-08T21:00:00Z' }]);
  await uploadDays(senior, [{ date: '2027-03-08', steps: 3000, readAt: '2027-03-08T12:00:00Z' }]);
  expect(await listDays(senior)).toMatchObject([{ steps: 9000 }]);
  await uploadDays(senior, [{ date: '2027-03-08', steps: 7500, readAt: '2027-03-09T09:00:00+01:00' }]);
  expect(await listDays(senior)).toMatchObject([{ steps: 7500 }]);
});

test('a readAt in the future does not block later uploads', async () => {
  const senior = await server.createUser('senior');
  await uploadDays(senior, [{ steps: 900, readAt: addMinutes(server.getNow(), 600) }]);
  server.advanceClock({ minutes: 1 });
  await uploadDays(senior, [{ steps: 800 }]);
  expect(await listDays(senior)).toMatchObject([{ steps: 800 }]);
});

test('a date is returned unchanged by a server in Asia/Seoul', async () => {
  const senior = await server.createUser('senior');
  await uploadDays(senior, [{ date: '2027-03-01', steps: 1 }]);
  expect([new Date().getTimezoneOffset(), (await listDays(senior))[0].date]).toEqual([-540, '2027-03-01']);
});

test.each([
  [{ steps: 200_001 }, 'Steps must be from 0 to 200,000.'],
  [{ activeMinutes: -1 }, 'Active minutes must be from 0 to 1,440.'],
  [{ sleepMinutes: 1441 }, 'Minutes of sleep must be from 0 to 1,440.'],
  [{ restingHr: 19 }, 'The resting pulse must be from 20 to 250.'],
  [{ date: '2027-03-12', steps: 1 }, 'This date is later than tomorrow.'],
  [{ date: addDays('2027-03-10', -401), steps: 1 }, 'This date is over 400 days old.'],
  [{ date: '2027-02-30', steps: 1 }, 'This is not a real date.'],
])('the day %j is rejected and the rest of its batch is stored', async (invalidDay, message) => {
  const senior = await server.createUser('senior');
  const { rejected } = await uploadDays(senior, [invalidDay, { date: '2027-03-09', steps: 0 }]);
  expect(rejected).toMatchObject([{ message }]);
  expect(await listDays(senior)).toMatchObject([{ date: '2027-03-09', steps: 0 }]);
});

test('an upload of 401 days is rejected', async () => {
  await expect(uploadSteps(await server.createUser('senior'), repeatValue(1, 401))).rejects.toThrow(
    '400 days or fewer',
  );
});

test('lastDataAt is the end of the newest day when that day was read later', async () => {
  const { senior, formal } = await createAssignedSenior(server, { timeZone: 'Europe/Madrid' });
  await uploadDays(senior, [{ date: '2027-03-08', steps: 100 }, { date: '2027-03-09' }]);
  expect((await getCaseloadRow(formal, senior)).lastDataAt).toBe('2027-03-08T23:00:00.000Z');
});

test.each([
  ['2027-03-27T22:59:00Z', '2027-03-27'],
  ['2027-03-27T23:01:00Z', '2027-03-28'],
  // Daylight saving time has started in Madrid.
  ['2027-03-28T21:59:00Z', '2027-03-28'],
  ['2027-03-28T22:01:00Z', '2027-03-29'],
])(
  'at %s, viewers in Auckland and Los Angeles both see %s for a senior in Madrid',
  async (now, expectedToday) => {
    const senior = await server.createUser('senior', { timeZone: 'Europe/Madrid' });
    const viewers = [
      await server.createUser('formal', { timeZone: 'Pacific/Auckland' }),
      await server.createUser('formal', { timeZone: 'America/Los_Angeles' }),
    ];
    for (const viewer of viewers) await senior.assignCaregiver(viewer);
    server.setClock(now);
    await server.runScheduledEvaluation();
    for (const viewer of viewers) {
      expect((await getCaseloadRow(viewer, senior)).today).toBe(expectedToday);
      expect((await viewer.get(`/seniors/${senior.id}/activity`)).today).toBe(expectedToday);
    }
  },
);
