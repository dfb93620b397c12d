import moment from 'moment';
import { connectWearable } from '../../store/wearable';
import { launchSignedInApp, mockApi } from './app';

/** `localTime` is in the device's time zone. */
export function setDeviceTime(localTime) {
  jest.useFakeTimers({ now: moment(localTime).valueOf() });
}

/** Connects the platform's health store, which runs the first sync. */
export async function connectAndSync() {
  const requests = mockApi(({ path }) => (path === '/activity' ? { rejected: [] } : 503));
  const { store } = await launchSignedInApp();
  await store.dispatch(connectWearable());
  const listUploads = () =>
    requests
      .filter(({ path }) => path === '/activity')
      .map(({ body }) => body.days.map(({ source, readAt, ...readings }) => readings));
  return { store, listUploads, days: listUploads()[0] };
}
