import { NativeModules } from 'react-native';
import { runBackgroundSync } from '../../store/background-sync';
import { syncWearable } from '../../store/wearable';
import { createApp, launchApp } from '../support/app';
import { FakeHealthKit } from '../support/health-kit';
import { keychain } from '../support/secure-store';
import { connectAndSync, setDeviceTime } from '../support/wearable';

let healthKit;
const addSteps = (start, value, metadata = undefined) =>
  healthKit.samples.steps.push([start, start, value, metadata]);

beforeEach(() => {
  healthKit = NativeModules.AppleHealthKit = new FakeHealthKit();
  setDeviceTime('2026-03-10T15:00');
});

test("steps are the store's totals, not the sum of phone and watch", async () => {
  addSteps('2026-03-10T09:00', 3200, [{ quantity: 3000 }, { quantity: 3200 }]);
  addSteps('2026-03-10T13:00', 800, [{ quantity: 800 }]);
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', steps: 4000 }]);
});

test('steps belong to the local date, not the UTC date', async () => {
  addSteps('2026-03-10T00:00', 600);
  addSteps('2026-03-10T14:00', 2000);
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', steps: 2600 }]);
});

test('fractions are rounded once per day, and exercise is in minutes', async () => {
  addSteps('2026-03-10T09:00', 1200.4);
  addSteps('2026-03-10T10:00', 2300.4);
  healthKit.samples.exercise.push(['2026-03-10T09:00', '2026-03-10T10:00', 1800]);
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', steps: 3501, activeMinutes: 30 }]);
});

test('overlapping sleep counts once, and time in bed not at all', async () => {
  healthKit.samples.sleep.push(
    ['2026-03-09T22:40', '2026-03-10T01:00', 'CORE'],
    ['2026-03-09T22:40', '2026-03-10T06:10', 'ASLEEP'],
    ['2026-03-09T23:00', '2026-03-10T06:00', 'ASLEEP'],
    ['2026-03-09T22:00', '2026-03-10T06:45', 'INBED'],
  );
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', sleepMinutes: 450 }]);
});

test('an interrupted night belongs to the date on which it ends', async () => {
  healthKit.samples.sleep.push(
    ['2026-03-09T21:30', '2026-03-09T23:40', 'ASLEEP'],
    ['2026-03-10T00:20', '2026-03-10T06:00', 'ASLEEP'],
  );
  expect((await connectAndSync()).days).toEqual([{ date: '2026-03-10', sleepMinutes: 470 }]);
});

test('data that a watch delivers late is uploaded by a later sync', async () => {
  addSteps('2026-03-09T10:00', 2100);
  const { store, listUploads } = await connectAndSync();
  addSteps('2026-03-09T16:00', 5300);
  setDeviceTime('2026-03-11T09:00');
  await store.dispatch(syncWearable());
  expect(listUploads()[1]).toEqual([{ date: '2026-03-09', steps: 7400 }]);
});

test('four empty metrics are a denial, and nothing is uploaded', async () => {
  const { store, listUploads } = await connectAndSync();
  expect([store.getState().wearable.isDenied, listUploads()]).toEqual([true, []]);
});

test('an empty week after earlier data is not a denial', async () => {
  addSteps('2026-02-20T10:00', 2100);
  const { store } = await connectAndSync();
  await store.dispatch(syncWearable());
  expect(store.getState().wearable.isDenied).toBe(false);
});

test('a sync on a locked phone uploads nothing, and is not a denial', async () => {
  addSteps('2026-03-10T10:00', 2100);
  const { store, listUploads } = await connectAndSync();
  const { lastSyncAt } = store.getState().wearable;
  healthKit.isLocked = true;
  setDeviceTime('2026-03-11T03:00');
  await store.dispatch(runBackgroundSync());
  expect(listUploads()).toHaveLength(1);
  expect(store.getState().wearable).toMatchObject({ isDenied: false, lastSyncAt });
});

test('a background launch with a locked keychain does not sign the user out', async () => {
  await connectAndSync();
  keychain.isLocked = true;
  await expect(createApp().store.dispatch(runBackgroundSync())).rejects.toThrow(
    'User interaction is not allowed',
  );
  keychain.isLocked = false;
  expect((await launchApp()).store.getState().session.user).not.toBeNull();
});
