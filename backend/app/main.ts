import { fileURLToPath } from 'node:url';
import { buildServer } from './server';
import { readSettings } from './settings';
import { createContext, runEntryPoint } from './startup';

await runEntryPoint(async () => {
  const settings = readSettings(process.env);
  const server = await buildServer(createContext(settings), {
    logLevel: settings.LOG_LEVEL,
    webRoot: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Keenwell listens at ${await server.listen({ host: settings.HOST, port: settings.PORT })}`);
});
