import pg from 'pg';
import { CHANNEL, type Notification } from './notifications';

const RECONNECT_DELAY_MS = 500;

interface Subscriber {
  handleNotification(userId: string, notification: Notification): void;
  /** Notifications sent while `isListening` is false are lost. */
  setListening(isListening: boolean): void;
}

/** Opens the LISTEN connection and reopens it whenever it closes. Returns a function that stops it. */
export async function startListener(
  connectionString: string,
  subscriber: Subscriber,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let currentClient: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function openConnection() {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    currentClient = client;
    client.on('notification', ({ payload = '' }) => {
      const separatorIndex = payload.indexOf(' ');
      subscriber.handleNotification(
        payload.slice(0, separatorIndex),
        JSON.parse(payload.slice(separatorIndex + 1)) as Notification,
      );
    });
    client.on('error', () => void client.end());
    client.once('end', () => {
      subscriber.setListening(false);
      if (!isStopped) reconnectTimer = setTimeout(() => void openConnection(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      subscriber.setListening(true);
    } catch {
      await client.end();
    }
  }

  await openConnection();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await currentClient.end();
  };
}
