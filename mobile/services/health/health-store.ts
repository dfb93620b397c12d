import type { HealthStore } from './types';

/** For the browser, which has no health store. The bundler picks the `.ios` or `.android` file on a phone. */
export const healthStore: HealthStore = {
  source: 'browser',
  getAvailability: () => Promise.resolve('browser'),
  requestPermission: () => Promise.resolve(),
  readDays: () => Promise.resolve({ status: 'failed' }),
  openSettings: () => Promise.resolve(),
};
