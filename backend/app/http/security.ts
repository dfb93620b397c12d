import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

export async function registerSecurity(app: FastifyInstance, allowedOrigins: string[]): Promise<void> {
  const { PUBLIC_URL, RATE_LIMIT_PER_MINUTE } = app.context.settings;
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for Web injects inline style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", 'blob:', new URL(PUBLIC_URL).origin.replace(/^http/, 'ws')],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  if (allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    });
  }
  // The public /auth routes share one rate limit per IP address.
  await app.register(rateLimit, { global: false, max: RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  const enforceRateLimit = app.rateLimit();
  app.addHook('onRoute', (route) => {
    if (route.url.startsWith('/auth/')) route.onRequest = [enforceRateLimit, route.onRequest ?? []].flat();
  });
  // Health records must not stay in a shared computer's cache. Static files set their own value.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
