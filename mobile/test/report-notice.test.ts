import { runBackgroundSync } from '../store/background-sync';
import { createApp, launchSignedInApp, mockApi } from './support/app';

jest.useFakeTimers();

test.each([
  [true, [1, 0]],
  [false, [0, 0]],
])(
  'with reportNotice %s, two background launches raise %j local notifications for one report',
  async (reportNotice, expectedCounts) => {
    const responses = {
      '/reports': { items: [{ id: 'report', updatedAt: '2027-03-10T12:00:00.000Z' }] },
      '/me/notifications': { reportNotice },
    };
    mockApi(({ path }) => responses[path] ?? 503);
    await launchSignedInApp();
    for (const expectedCount of expectedCounts) {
      const { store, services } = createApp();
      await store.dispatch(runBackgroundSync());
      expect(services.localNotifier.showNotification).toHaveBeenCalledTimes(expectedCount);
    }
  },
);
