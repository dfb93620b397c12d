import type { Role } from '@keenwell/domain/vocabulary';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Actor, asUser, type Call } from '../context';
import { forbidden, signedOut } from '../refusals';
import { readAccessToken } from '../services/accounts/access-tokens';

type Service<Args extends unknown[], Result> = (call: Call, ...args: Args) => Promise<Result>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, the route is for any signed-in user. */
    access?: 'anyone' | readonly Role[];
  }
  interface FastifyRequest {
    user: Actor | null;
    /** Calls a service in one transaction, as the signed-in user. */
    run<Args extends unknown[], Result>(service: Service<Args, Result>, ...args: Args): Promise<Result>;
  }
}

/** Every route needs a signed-in user unless it says otherwise, so none can forget to ask. */
export function guardRoutes(app: FastifyInstance): void {
  app.decorateRequest('user', null);
  app.decorateRequest('run', function <
    Args extends unknown[],
    Result,
  >(this: FastifyRequest, service: Service<Args, Result>, ...args: Args) {
    if (!this.user) throw signedOut();
    return asUser(app.context, this.user, (call) => service(call, ...args));
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'anyone' || request.is404) return;
    const bearer = await readAccessToken(
      app.context,
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    if (!bearer) throw signedOut();
    if (access && !access.includes(bearer.user.role)) throw forbidden('Your kind of account cannot do this.');
    request.user = bearer.user;
  });
}
