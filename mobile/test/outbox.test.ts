import { INITIAL_LEVELS } from '@keenwell/domain/games/levels';
import { buildTestSchedule } from '@keenwell/domain/tests/schedule';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { applyPendingRounds, applyPendingTests } from '../store/outbox/overlays';
import { enqueueWrite, flushOutbox, retryItem } from '../store/outbox/upload';
import { signOut } from '../store/session-lifecycle';
import { launchApp, launchSignedInApp, mockApi } from './support/app';

jest.useFakeTimers();

const GOAL = { kind: 'goal', record: { id: 'goal' } };
const buildRound = (id) => ({ kind: 'round', record: { id, game: 'pairs', level: 1, score: 100 } });
const listQueuedIds = (store) => store.getState().outbox.map(({ record }) => record.id);
const listUploadedIds = (requests) =>
  requests.filter(({ method }) => method === 'PUT').map(({ body }) => body.id);

/** Queues `writes` while the server returns 503. */
async function queueWrites(...writes) {
  mockApi(() => 503);
  const { store } = await launchSignedInApp();
  for (const write of writes) await store.dispatch(enqueueWrite(write));
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

test('after a 503, all items survive a restart and upload in order', async () => {
  await queueWrites(GOAL, buildRound('first'), buildRound('second'));
  const { store } = await launchApp();
  const requests = mockApi(({ method }) => (method === 'PUT' ? {} : 503));
  await store.dispatch(flushOutbox());
  expect([listUploadedIds(requests), listQueuedIds(store)]).toEqual([['goal', 'first', 'second'], []]);
});

test('a rejected item keeps its reason and blocks nothing', async () => {
  const store = await queueWrites(GOAL, buildRound('first'), buildRound('second'));
  mockApi(({ path }) => (path.startsWith('/game-rounds') ? {} : 400));
  await store.dispatch(flushOutbox());
  expect(store.getState().outbox).toMatchObject([{ kind: 'goal', rejection: 'Status 400' }]);
});

test('a rejected item can be retried', async () => {
  const store = await queueWrites(GOAL);
  mockApi(() => 400);
  await store.dispatch(flushOutbox());
  mockApi(({ method }) => (method === 'PUT' ? {} : 503));
  await store.dispatch(retryItem(store.getState().outbox[0]));
  expect(listQueuedIds(store)).toEqual([]);
});

test("one user's items are not loaded for another, and return with their user", async () => {
  await (await queueWrites(buildRound('first'))).dispatch(signOut());
  expect(listQueuedIds((await launchSignedInApp('user-2')).store)).toEqual([]);
  expect(listQueuedIds((await launchSignedInApp('user-1')).store)).toEqual(['first']);
});

test('a write that cannot be stored rejects, and is not shown as saved', async () => {
  const store = await queueWrites();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(store.dispatch(enqueueWrite(GOAL))).rejects.toThrow('disk is full');
  expect(listQueuedIds(store)).toEqual([]);
});

test('an item in format version 1 is loaded', async () => {
  const json =
    '{"kind":"round","record":{"id":"r"},"version":1,"itemId":"i","sequence":1,"queuedAt":"2027-01-01T00:00:00.000Z","rejection":null}';
  await AsyncStorage.setItem('user.user-1.outbox.i', json);
  expect(listQueuedIds(await queueWrites())).toEqual(['r']);
});

test.each(['2027-03-09', '2027-03-10', '2027-03-11'])(
  'a test finished offline is not due after a restart in a time zone where it is %s',
  async (today) => {
    const record = {
      id: 'session',
      testType: 'orientation',
      status: 'completed',
      band: 'normal',
      date: '2027-03-10',
      finishedAt: '2027-03-10T01:00:00.000Z',
    };
    await queueWrites({ kind: 'test', record });
    const { items } = applyPendingTests({ items: [] }, (await launchApp()).store.getState().outbox);
    expect([items.length, buildTestSchedule(items, [], today)[0].isDue]).toEqual([1, false]);
  },
);

test('pending rounds count towards the level once, also when the server already has one', () => {
  const outbox = ['first', 'second', 'third'].map(buildRound);
  const serverList = applyPendingRounds({ items: [], levels: INITIAL_LEVELS }, outbox.slice(0, 1));
  expect(applyPendingRounds(serverList, outbox)).toMatchObject({
    items: { length: 3 },
    levels: [{ level: 2, streak: 0 }, {}, {}],
  });
});
