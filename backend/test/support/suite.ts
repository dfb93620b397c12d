import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './server';

/** One server for a test file: `const server = await serverForFile()`. Each test starts at the real time. */
export async function serverForFile(options = {}) {
  const server = await startTestServer(options);
  afterEach(() => server.setClock());
  afterAll(() => server.dispose());
  return server;
}
