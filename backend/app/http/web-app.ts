import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { forAnyone } from './router';

/** Scripts and assets have their content's hash in their name. */
const HASHED = /^(_expo|assets)\//;

/** Serves the exported web app. Any path that names no file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const page = { config: forAnyone, schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, page, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', page, ({ params: { '*': path } }, reply) =>
    reply.sendFile(
      extname(path) ? path : 'index.html',
      HASHED.test(path) ? { maxAge: '1y', immutable: true } : {},
    ),
  );
}
