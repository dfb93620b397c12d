import { type ClientFrame, CLOSE_UNAUTHORIZED, type ServerFrame } from '@keenwell/domain/api/frames';
import type { Auth } from './auth';

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 8000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

interface ConnectionListener {
  /** Also receives a `resync` frame after every connect, because frames may have been missed. */
  onFrame(frame: ServerFrame): void;
  onLiveChange(isLive: boolean): void;
}

export interface LiveConnection {
  start(listener: ConnectionListener): void;
  stop(): void;
  /** Replaces the socket immediately. After the app was suspended, a dead socket can still appear open. */
  reconnect(): void;
  /** Drops `frame` while disconnected. A frame counts as delivered only when the server answers it. */
  sendFrame(frame: ClientFrame): void;
}

export function createLiveConnection(apiUrl: string, auth: Auth): LiveConnection {
  let listener: ConnectionListener | undefined;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let rejectedToken: string | undefined;
  let failureCount = 0;
  /** Incremented on every disconnect, to cancel a connection attempt that is still waiting for its token. */
  let attemptId = 0;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    attemptId++;
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = undefined;
    listener?.onLiveChange(false);
  }

  function scheduleReconnect() {
    closeSocket();
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount++);
    // Jitter, so that clients do not all reconnect at once after a server restart.
    setTimer(() => void openSocket(), delayMs * (0.5 + Math.random() / 2));
  }

  function sendFrame(frame: ClientFrame) {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function sendHeartbeat() {
    sendFrame({ type: 'ping', data: {} });
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  async function openSocket() {
    const ownAttemptId = attemptId;
    const accessToken = await auth.getAccessToken(rejectedToken).catch(() => undefined);
    if (ownAttemptId !== attemptId) return;
    if (!accessToken) return scheduleReconnect();

    let hasReceivedPong = false;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`);
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket.onopen = sendHeartbeat;
    socket.onclose = ({ code }) => {
      if (code === CLOSE_UNAUTHORIZED) rejectedToken = accessToken;
      scheduleReconnect();
    };
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data as string) as ServerFrame;
      if (frame.type !== 'pong') return listener?.onFrame(frame);
      failureCount = 0;
      setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      listener?.onLiveChange(frame.data.live);
      if (!hasReceivedPong) listener?.onFrame({ type: 'resync', data: {} });
      hasReceivedPong = true;
    };
  }

  function reconnect() {
    closeSocket();
    failureCount = 0;
    if (listener) void openSocket();
  }

  return {
    start(newListener) {
      listener = newListener;
      rejectedToken = undefined;
      reconnect();
    },
    stop() {
      closeSocket();
      listener = undefined;
    },
    reconnect,
    sendFrame,
  };
}
