import { fileURLToPath } from 'node:url';
import { buildServer } from '@keenwell/backend/app/server';
import { runEntryPoint } from '@keenwell/backend/app/startup';
import { spawnExpo } from '../../scripts/expo-cli';
import { createDevContext, DEV_API_PORT } from './context';
import { DEV_DATABASE_URL, ensureDatabase } from './databases';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/accounts';
import { seedDemoData } from './demo/seed';
import { startReadingSimulator } from './demo/simulator';
import { startMailCatcher } from './mail-catcher';

const APP_PORT = Number(process.env.APP_PORT ?? 8081);
const API_URL = `http://localhost:${DEV_API_PORT}`;
const APP_URL = `http://localhost:${APP_PORT}`;

await runEntryPoint(async () => {
  await ensureDatabase(DEV_DATABASE_URL);
  const mailCatcher = await startMailCatcher(({ to, text }) =>
    console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
  );
  const context = createDevContext({ SMTP_URL: mailCatcher.url, HOST: process.env.HOST });
  console.log('Preparing the database…');
  await seedDemoData(context);

  const server = await buildServer(context, {
    logLevel: 'warn',
    allowedOrigins: [APP_URL, `http://127.0.0.1:${APP_PORT}`],
  });
  const publicRoute = { config: { access: 'public' }, schema: { hide: true } } as const;
  server.get(
    '/dev/mail',
    publicRoute,
    () =>
      mailCatcher.messages
        .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`)
        .reverse()
        .join('\n\n----------\n\n') || 'No mail yet.',
  );
  // Links in mails point at the API's origin, as they do in production.
  for (const path of ['/', '/app/*'])
    server.get(path, publicRoute, (request, reply) => reply.redirect(APP_URL + request.url));
  await server.listen({ host: context.settings.HOST, port: DEV_API_PORT });
  const stopSimulator = await startReadingSimulator(context);

  const expo = spawnExpo(
    fileURLToPath(new URL('../app', import.meta.url)),
    ['start', '--port', String(APP_PORT)],
    { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? API_URL },
  );
  expo.once('exit', () => {
    stopSimulator();
    void server.close().then(() => mailCatcher.stop());
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

  console.log(`
Keenwell is running. Ctrl-C stops it.

  App    ${APP_URL}/app/   (the first load builds it, which takes a moment)
  Mail   ${API_URL}/dev/mail
  API    ${API_URL}/openapi.json

Test logins, all with the password ${DEMO_PASSWORD}
${Object.entries(DEMO_LOGINS)
  .map(([role, email]) => `  ${role.padEnd(10)} ${email}`)
  .join('\n')}
`);
});
