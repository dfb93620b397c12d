import type { LocalNotifier } from './types';

/** In a browser, the in-app banner is the only notice. */
export const localNotifier: LocalNotifier = {
  requestPermission: () => Promise.resolve(),
  showNotification: () => Promise.resolve(),
  onReportOpened: () => () => undefined,
};
