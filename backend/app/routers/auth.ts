import { Login, RefreshRequest, Registration, Tokens } from '@keenwell/domain/api/accounts';
import { Done } from '@keenwell/domain/api/common';
import { asSystem } from '../context';
import { type App, done, forAnyone } from '../http/router';
import { refreshSession, signOut } from '../services/accounts/sessions';
import { logIn, register } from '../services/accounts/sign-in';

export default function auth(app: App) {
  app.post(
    '/auth/register',
    {
      config: forAnyone,
      schema: { summary: 'Create an account', body: Registration, response: { 200: Tokens } },
    },
    ({ body }) => register(app.context, body),
  );

  app.post(
    '/auth/login',
    {
      config: forAnyone,
      schema: { summary: 'Sign in with a password', body: Login, response: { 200: Tokens } },
    },
    ({ body }) => logIn(app.context, body),
  );

  app.post(
    '/auth/refresh',
    {
      config: forAnyone,
      schema: { summary: 'Renew both tokens', body: RefreshRequest, response: { 200: Tokens } },
    },
    ({ body }) => asSystem(app.context, (work) => refreshSession(work, body.refreshToken)),
  );

  app.post(
    '/auth/logout',
    {
      config: forAnyone,
      schema: { summary: 'End a sign-in', body: RefreshRequest, response: { 200: Done } },
    },
    ({ body }) => asSystem(app.context, (work) => signOut(work, body.refreshToken)).then(done),
  );
}
