import fastifyStatic from '@fastify/static';
import websocket from '@fastify/websocket';
import { LIMITS } from '@keenwell/domain/limits';
import Fastify, { type FastifyInstance, type FastifyRequest, type LogLevel } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { migrateDatabase } from './database/migrate';
import { registerAuthentication } from './http/authentication';
import { toHttpError } from './http/error-mapping';
import { registerOpenApi } from './http/openapi';
import type { Router } from './http/router';
import { registerSecurity } from './http/security';
import { serveWebApp } from './http/web-app';
import { startWorker } from './jobs/worker';
import { importDefaultExports } from './modules';
import { startListener } from './realtime/listener';
import { SocketRegistry } from './realtime/socket-registry';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
    sockets: SocketRegistry;
  }
}

interface ServerOptions {
  logLevel: LogLevel;
  /** Directory of the exported web app. */
  webRoot?: string;
  /** Origins that CORS allows. None by default. */
  allowedOrigins?: string[];
}

/** Migrates the database and starts the job worker. Closing the server stops the worker and closes the pools. */
export async function buildServer(context: Context, options: ServerOptions): Promise<FastifyInstance> {
  await migrateDatabase(context.database.systemPool);

  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: context.settings.TRUST_PROXY,
    logger: {
      level: options.logLevel,
      // Logs the route pattern instead of the URL, which can contain a token or coordinates.
      serializers: {
        req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      },
    },
  });
  app.decorate('context', context);
  app.decorate('sockets', new SocketRegistry(context, app.log));
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = toHttpError(error, request.log);
    return reply.status(status).type('application/json').send(body);
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.status(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
  );
  acceptEmptyJsonBody(app);

  await registerSecurity(app, options.allowedOrigins ?? []);
  await app.register(websocket, { options: { maxPayload: LIMITS.frameBytes } });
  await app.register(fastifyStatic, { serve: false, preCompressed: true });
  registerAuthentication(app);
  await registerOpenApi(app);
  for (const registerRoutes of await importDefaultExports<Router>(new URL('./routers/', import.meta.url))) {
    registerRoutes(app.withTypeProvider());
  }
  if (options.webRoot) serveWebApp(app, options.webRoot);

  const stopListener = await startListener(context.settings.DATABASE_URL, app.sockets);
  const stopWorker = await startWorker(context, app.log);
  // Otherwise the connection of a request in progress stays open afterwards, and delays the shutdown.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  app.addHook('onClose', async () => {
    context.cpuTasks.close();
    await Promise.all([stopListener(), stopWorker()]);
    await context.database.close();
  });
  return app;
}

/** Many HTTP clients send `Content-Type: application/json` on requests that have no body. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
}
