import pg from 'pg';
import { CHANNEL, type Signal } from './notify';

interface Hearer {
  signal(userId: string, signal: Signal): void;
  /** Signals sent while this was false are lost. */
  setListening(listening: boolean): void;
}

const RETRY_MS = 500;

/** Holds the LISTEN connection, and opens a new one whenever it drops. Gives the function that stops it. */
export async function listen(connectionString: string, hearer: Hearer): Promise<() => Promise<void>> {
  let stopped = false;
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect() {
    const own = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client = own;
    own.on('notification', ({ payload = '' }) => {
      const gap = payload.indexOf(' ');
      hearer.signal(payload.slice(0, gap), JSON.parse(payload.slice(gap + 1)) as Signal);
    });
    own.on('error', () => void own.end());
    own.once('end', () => {
      hearer.setListening(false);
      if (!stopped) retry = setTimeout(() => void connect(), RETRY_MS);
    });
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
      hearer.setListening(true);
    } catch {
      await own.end();
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
