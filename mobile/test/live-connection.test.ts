import { createLiveConnection } from '../services/live-connection';

jest.useFakeTimers();

let sockets;

/** Like React Native's WebSocket, it reports nothing when the peer disappears. */
globalThis.WebSocket = class FakeWebSocket {
  static OPEN = 1;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send() {}
  close() {}

  acceptAndPong() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
    this.onmessage({ data: JSON.stringify({ type: 'pong', data: { live: true } }) });
  }
};

async function startConnection() {
  jest.clearAllTimers();
  sockets = [];
  const listener = { onFrame: jest.fn(), onLiveChange: jest.fn() };
  const connection = createLiveConnection('https://keenwell.test', {
    getAccessToken: async (rejectedToken) => (rejectedToken ? 'renewed' : 'first'),
  });
  connection.start(listener);
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].acceptAndPong();
  return { connection, listener };
}

test('a new connection reports live and requests a resync', async () => {
  const { listener } = await startConnection();
  expect(listener.onLiveChange).toHaveBeenLastCalledWith(true);
  expect(listener.onFrame).toHaveBeenCalledWith({ type: 'resync', data: {} });
});

test('an unanswered heartbeat replaces the socket', async () => {
  const { listener } = await startConnection();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(listener.onLiveChange).toHaveBeenLastCalledWith(false);
  expect(sockets).toHaveLength(2);
});

test('close code 4401 reconnects with a renewed token', async () => {
  await startConnection();
  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(500);
  expect(sockets[1].url).toBe('wss://keenwell.test/ws?token=renewed');
});

test('repeated failures back off to between 7.5 and 15 seconds', async () => {
  await startConnection();
  let delayMs;
  for (let attempt = 0; attempt < 7; attempt++) {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    await jest.advanceTimersToNextTimerAsync();
    delayMs = Date.now() - closeTime;
  }
  expect(delayMs).toBeGreaterThanOrEqual(7500);
  expect(delayMs).toBeLessThanOrEqual(15_000);
});

test('a stopped connection does not reconnect', async () => {
  (await startConnection()).connection.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
