import type { Role } from '@keenwell/domain/enums';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type AuthenticatedUser, readAsUser, runAsUser, type UserTransaction } from '../context';
import { ForbiddenError, UnauthorizedError } from '../errors';
import { verifyAccessToken } from '../services/accounts/access-tokens';

type Service<Args extends unknown[], Result> = (tx: UserTransaction, ...args: Args) => Promise<Result>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to any authenticated user. */
    access?: 'public' | readonly Role[];
  }
  interface FastifyRequest {
    user: AuthenticatedUser | null;
    /** Calls `service` in one transaction as the authenticated user. The transaction of a GET is read-only. */
    callService<Args extends unknown[], Result>(
      service: Service<Args, Result>,
      ...args: Args
    ): Promise<Result>;
  }
}

/** Requires authentication on every route whose `config.access` is not `public`. */
export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('user', null);
  app.decorateRequest('callService', function <
    Args extends unknown[],
    Result,
  >(this: FastifyRequest, service: Service<Args, Result>, ...args: Args) {
    if (!this.user) throw new UnauthorizedError();
    const runTransaction = this.method === 'GET' ? readAsUser : runAsUser;
    return runTransaction(app.context, this.user, (tx) => service(tx, ...args));
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = await verifyAccessToken(
      app.context,
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    if (!token) throw new UnauthorizedError();
    if (access && !access.includes(token.user.role))
      throw new ForbiddenError('Your kind of account cannot do this.');
    request.user = token.user;
  });
}
