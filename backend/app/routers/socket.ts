import { CLOSE_UNAUTHORIZED } from '@keenwell/domain/api/frames';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { readAsUser } from '../context';
import { toHttpError } from '../http/error-mapping';
import { type App, PUBLIC } from '../http/router';
import { type VerifiedToken, verifyAccessToken } from '../services/accounts/access-tokens';

export default function registerSocketRoute(app: App) {
  const tokensByRequest = new WeakMap<FastifyRequest['raw'], VerifiedToken>();

  app.get(
    '/ws',
    {
      websocket: true,
      config: PUBLIC,
      schema: {
        summary: 'Open the WebSocket for live updates and chat',
        querystring: z.object({ token: z.string().catch('') }),
      },
      // Authenticates before the upgrade, so that the socket receives every notification from the moment it opens.
      async preHandler(request) {
        const token = await verifyAccessToken(app.context, request.query.token);
        if (!token) return;
        try {
          await readAsUser(app.context, token.user, () => Promise.resolve());
          tokensByRequest.set(request.raw, token);
        } catch (error) {
          const httpError = toHttpError(error, request.log);
          if (httpError.status !== 401) throw httpError;
        }
      },
    },
    // React Native reports a rejected upgrade like a network failure, so an invalid token gets a close code instead.
    (socket, request) => {
      const token = tokensByRequest.get(request.raw);
      if (token) app.sockets.addSocket(socket, token);
      else socket.close(CLOSE_UNAUTHORIZED);
    },
  );
}
