import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './server';

/** A Wednesday. A fixed time keeps tests independent of the real weekday and of midnight. */
const TEST_START_TIME = '2027-03-10T12:00:00Z';

/** Starts one server for a test file. Each test begins with the server's clock at `TEST_START_TIME`. */
export async function startSuiteServer(options = {}) {
  const server = await startTestServer(options);
  server.setClock(TEST_START_TIME);
  beforeEach(() => server.setClock(TEST_START_TIME));
  afterAll(() => server.dispose());
  return server;
}
