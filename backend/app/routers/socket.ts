import { CLOSE_SIGNED_OUT } from '@keenwell/domain/api/frames';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { asUser } from '../context';
import { toRefusal } from '../http/errors';
import { type App, forAnyone } from '../http/router';
import { type Bearer, readAccessToken } from '../services/accounts/access-tokens';

export default function socket(app: App) {
  const admitted = new WeakMap<FastifyRequest['raw'], Bearer>();

  app.get(
    '/ws',
    {
      websocket: true,
      config: forAnyone,
      schema: {
        summary: 'The WebSocket for live updates and chat',
        querystring: z.object({ token: z.string().catch('') }),
      },
      // Checked before the upgrade, so that a socket hears every change from the moment that it is open.
      async preHandler(request) {
        const bearer = await readAccessToken(app.context, request.query.token);
        if (!bearer) return;
        try {
          await asUser(app.context, bearer.user, () => Promise.resolve());
          admitted.set(request.raw, bearer);
        } catch (error) {
          const refusal = toRefusal(error, request.log);
          if (refusal.status !== 401) throw refusal;
        }
      },
    },
    // A phone cannot tell a refused upgrade from being offline, so a bad token is accepted and then closed.
    (connection, request) => {
      const bearer = admitted.get(request.raw);
      if (bearer) app.hub.admit(connection, bearer);
      else connection.close(CLOSE_SIGNED_OUT);
    },
  );
}
