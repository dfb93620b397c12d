import websocket from '@fastify/websocket';
import { LIMITS } from '@keenwell/domain/limits';
import Fastify, { type FastifyInstance, type FastifyRequest, type LogLevel } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { migrate } from './database/migrate';
import { loadFolder } from './folders';
import { guardRoutes } from './http/access';
import { toRefusal } from './http/errors';
import { describeRoutes } from './http/openapi';
import { protect } from './http/protection';
import type { Router } from './http/router';
import { serveWebApp } from './http/web-app';
import { startWorker } from './jobs/worker';
import { Hub } from './realtime/hub';
import { listen } from './realtime/listener';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
    hub: Hub;
  }
}

export interface ServerOptions {
  logLevel: LogLevel;
  /** The folder of the exported web app. */
  webRoot?: string;
  /** Other origins whose pages may call the API. */
  allowedOrigins?: string[];
}

/** Migrates the database and starts the jobs. Closing the server stops them and closes the database. */
export async function buildServer(context: Context, options: ServerOptions): Promise<FastifyInstance> {
  await migrate(context.database.systemPool);

  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: context.settings.TRUST_PROXY,
    logger: {
      level: options.logLevel,
      // The route's pattern in place of the URL, which can hold a token or a position.
      serializers: {
        req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      },
    },
  });
  app.decorate('context', context);
  app.decorate('hub', new Hub(context, app.log));
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => {
    const { status, problem } = toRefusal(error, request.log);
    return reply.status(status).send(problem);
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.status(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
  );
  acceptEmptyJson(app);

  await protect(app, options.allowedOrigins ?? []);
  await app.register(websocket, { options: { maxPayload: LIMITS.frameBytes } });
  guardRoutes(app);
  await describeRoutes(app);
  for (const router of await loadFolder<Router>(new URL('./routers/', import.meta.url)))
    router(app.withTypeProvider());
  if (options.webRoot) await serveWebApp(app, options.webRoot);

  const stopListening = await listen(context.settings.DATABASE_URL, app.hub);
  const worker = await startWorker(context, app.log);
  app.addHook('onClose', async () => {
    await Promise.all([stopListening(), worker.stop()]);
    await context.database.close();
  });
  return app;
}

/** Many clients name JSON as the content type of every call, even of one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, next) => {
    void parse(request, body || '{}', next);
  });
}
