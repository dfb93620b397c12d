import { fileURLToPath } from 'node:url';
import { buildServer } from './server';
import { readSettings } from './settings';
import { realContext, startProgram } from './startup';

await startProgram(async () => {
  const settings = readSettings(process.env);
  const server = await buildServer(realContext(settings), {
    logLevel: 'warn',
    webRoot: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Keenwell listens at ${await server.listen({ host: settings.HOST, port: settings.PORT })}`);
});
