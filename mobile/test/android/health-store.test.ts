import { healthStore } from '../../services/health/health-store';
import { healthConnect, resetHealthConnect } from '../support/health-connect';
import { connectAndSync, setDeviceTime } from '../support/wearable';

const NIGHT = { start: '2026-03-09T22:00', end: '2026-03-10T06:00' };
const WALK = { start: '2026-03-10T09:00', end: '2026-03-10T10:00' };

beforeEach(() => {
  resetHealthConnect();
  setDeviceTime('2026-03-10T12:00');
});

test("steps are the store's totals, not the sum of phone and watch", async () => {
  healthConnect.records.Steps.push(
    { ...WALK, value: 3000, isLowerPriority: true },
    { ...WALK, value: 3200 },
    { start: '2026-03-10T11:00', end: '2026-03-10T11:10', value: 800 },
  );
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', steps: 4000 }]);
});

test('a whole-day record that is read at noon is not prorated', async () => {
  healthConnect.records.Steps.push({ start: '2026-03-10T00:00', end: '2026-03-10T23:59', value: 8000 });
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', steps: 8000 }]);
});

test('steps around midnight keep their dates across a daylight saving change', async () => {
  healthConnect.records.Steps.push(
    { start: '2026-03-08T23:20', end: '2026-03-08T23:40', value: 100 },
    { start: '2026-03-09T00:20', end: '2026-03-09T00:40', value: 200 },
  );
  expect((await connectAndSync()).days).toEqual([
    { date: '2026-03-08', steps: 100 },
    { date: '2026-03-09', steps: 200 },
  ]);
});

test('exercise seconds become minutes', async () => {
  healthConnect.records.ExerciseSession.push({ ...WALK, value: 1800 });
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', activeMinutes: 30 }]);
});

test.each([
  [
    [
      { start: '2026-03-10T01:00', end: '2026-03-10T01:35', stage: 1 },
      { start: '2026-03-10T05:45', end: '2026-03-10T06:00', stage: 7 },
    ],
    430,
  ],
  [[], 480],
])('awake stages are subtracted from a sleep session (%#)', async (stages, sleepMinutes) => {
  healthConnect.records.SleepSession.push({ ...NIGHT, stages });
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', sleepMinutes }]);
});

test('every page of sleep sessions is read', async () => {
  healthConnect.records.SleepSession.push({ start: '2026-03-08T22:00', end: '2026-03-09T06:00' }, NIGHT);
  expect((await connectAndSync()).days).toHaveLength(2);
});

test('with only steps allowed, steps sync and sleep is absent', async () => {
  healthConnect.grantedTypes = ['Steps', 'StepsCadence'];
  healthConnect.records.Steps.push({ ...WALK, value: 3000 });
  healthConnect.records.SleepSession.push(NIGHT);
  const { days, store } = await connectAndSync();
  expect(days).toEqual([{ date: '2026-03-10', steps: 3000 }]);
  expect(store.getState().wearable.deniedMetrics).toEqual(['activeMinutes', 'sleepMinutes', 'restingHr']);
});

test('no granted permission is a denial, and nothing is uploaded', async () => {
  healthConnect.grantedTypes = [];
  const { store, listUploads } = await connectAndSync();
  expect([store.getState().wearable.isDenied, listUploads()]).toEqual([true, []]);
});

test('reads that fail in the background are neither a denial nor a sync', async () => {
  healthConnect.failingTypes = healthConnect.grantedTypes;
  expect((await connectAndSync()).store.getState().wearable).toMatchObject({
    isDenied: false,
    lastSyncAt: null,
    failure: 'read',
  });
});

test.each([
  [1, 'unsupported'],
  [2, 'not_installed'],
  [3, 'available'],
])('SDK status %i is reported as %s', async (sdkStatus, expected) => {
  healthConnect.sdkStatus = sdkStatus;
  expect(await healthStore.getAvailability()).toBe(expected);
});
