import '../../i18n';
import { createAuth } from '../../services/auth';
import { createDataClient } from '../../services/data-client';
import { healthStore } from '../../services/health/health-store';
import { tokenStorage } from '../../services/token-storage/token-storage';
import { restoreSession } from '../../store/session-lifecycle';
import { createStore } from '../../store/store';

const API_URL = 'https://keenwell.test';
let tokenCount = 0;

export function createTokens(userId = 'user-1', role = 'senior') {
  const claims = { sub: userId, role, exp: Date.now() / 1000 + 365 * 86_400, serial: ++tokenCount };
  return {
    accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    refreshToken: `refresh-${tokenCount}`,
  };
}

/** Replaces `fetch`. `handleRequest` returns a response body or an error status. Returns the list of requests. */
export function mockApi(handleRequest) {
  const requests = [];
  globalThis.fetch = async (url, { method, headers, body }) => {
    const request = {
      method,
      headers,
      path: url.slice(API_URL.length).split('?')[0],
      body: body && JSON.parse(body),
    };
    requests.push(request);
    const result = await handleRequest(request);
    const [status, responseBody] =
      typeof result === 'number' ? [result, { code: 'error', message: `Status ${result}` }] : [200, result];
    return { status, ok: status === 200, text: async () => JSON.stringify(responseBody) };
  };
  return requests;
}

/** Creates the real auth, data client, health adapter and store, as after a launch of the app. */
export function createApp() {
  const auth = createAuth(API_URL, tokenStorage);
  const services = {
    apiUrl: API_URL,
    auth,
    healthStore,
    dataClient: createDataClient(API_URL, auth),
    liveConnection: { start() {}, stop() {}, reconnect() {}, sendFrame() {} },
    backgroundTask: { async setEnabled() {} },
    localNotifier: {
      async requestPermission() {},
      showNotification: jest.fn(),
      onReportOpened: () => () => {},
    },
  };
  return { services, store: createStore(services) };
}

export async function launchApp() {
  const app = createApp();
  await app.store.dispatch(restoreSession());
  return app;
}

export async function launchSignedInApp(userId = undefined, role = undefined) {
  await tokenStorage.writeTokens(createTokens(userId, role));
  return launchApp();
}
