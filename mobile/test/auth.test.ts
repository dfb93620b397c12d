import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTokens, launchApp, launchSignedInApp, mockApi } from './support/app';

jest.useFakeTimers();

async function requestProfile(handleRequest, requestCount = 1) {
  const requests = mockApi(handleRequest);
  const { services, store } = await launchSignedInApp('user-1', 'formal');
  const results = await Promise.allSettled(
    Array.from({ length: requestCount }, () => services.dataClient.sendRequest({ path: '/me' })),
  );
  return { requests, results, user: store.getState().session.user };
}

test('five parallel 401 responses cause one refresh', async () => {
  const newTokens = createTokens('user-1', 'formal');
  const { requests, results } = await requestProfile(({ path, headers }) => {
    if (path === '/auth/refresh') return newTokens;
    return headers.authorization === `Bearer ${newTokens.accessToken}` ? {} : 401;
  }, 5);
  expect(results.map(({ status }) => status)).toEqual(Array(5).fill('fulfilled'));
  expect(requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('a rejected refresh ends the session', async () => {
  expect((await requestProfile(() => 401)).user).toBeNull();
});

test('a network failure during a refresh keeps the session', async () => {
  const { user } = await requestProfile(({ path }) =>
    path === '/auth/refresh' ? Promise.reject(new TypeError('Network request failed')) : 401,
  );
  expect(user).toEqual({ id: 'user-1', role: 'formal' });
});

test('tokens that survive a reinstall in the keychain are not used', async () => {
  await launchSignedInApp('user-1', 'formal');
  await AsyncStorage.clear();
  expect((await launchApp()).store.getState().session.user).toBeNull();
});
