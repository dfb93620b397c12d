import { extname } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { PUBLIC } from './router';

/** Scripts have a content hash in their file name. The icon font's hash does not cover its subsetting. */
const HASHED_PATH = /^_expo\//;

/** Serves the exported web app. A path without a file extension is a client-side route, and gets `index.html`. */
export function serveWebApp(app: FastifyInstance, root: string): void {
  const options = { config: PUBLIC, schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, ({ params: { '*': path } }, reply) =>
    reply.sendFile(
      extname(path) ? path : 'index.html',
      root,
      HASHED_PATH.test(path) ? { maxAge: '1y', immutable: true } : {},
    ),
  );
}
