import {
  CodeLogin,
  CodeRequest,
  Credentials,
  RefreshRequest,
  Registration,
  Tokens,
} from '@keenwell/domain/api/accounts';
import { OkResponse } from '@keenwell/domain/api/common';
import { runAsSystem } from '../context';
import { type App, createOkResponse, PUBLIC } from '../http/router';
import { logInWithCode, logInWithPassword, requestSignInCode } from '../services/accounts/login';
import { registerUser } from '../services/accounts/registration';
import { logOut, refreshSession } from '../services/accounts/sessions';

export default function registerAuthRoutes(app: App) {
  app.post('/auth/register', {
    config: PUBLIC,
    schema: { summary: 'Create an account', body: Registration, response: { 200: Tokens } },
    handler: ({ body }) => registerUser(app.context, body),
  });

  app.post('/auth/login', {
    config: PUBLIC,
    schema: { summary: 'Sign in with a password', body: Credentials, response: { 200: Tokens } },
    handler: ({ body }) => logInWithPassword(app.context, body),
  });

  app.post('/auth/code', {
    config: PUBLIC,
    schema: { summary: 'Request a sign-in code by e-mail', body: CodeRequest, response: { 200: OkResponse } },
    handler: ({ body }) => requestSignInCode(app.context, body.email).then(createOkResponse),
  });

  app.post('/auth/code/verify', {
    config: PUBLIC,
    schema: { summary: 'Sign in with a code', body: CodeLogin, response: { 200: Tokens } },
    handler: ({ body }) => logInWithCode(app.context, body),
  });

  app.post('/auth/refresh', {
    config: PUBLIC,
    schema: { summary: 'Renew both tokens', body: RefreshRequest, response: { 200: Tokens } },
    handler: ({ body }) => runAsSystem(app.context, (tx) => refreshSession(tx, body.refreshToken)),
  });

  app.post('/auth/logout', {
    config: PUBLIC,
    schema: { summary: 'End a session', body: RefreshRequest, response: { 200: OkResponse } },
    handler: ({ body }) =>
      runAsSystem(app.context, (tx) => logOut(tx, body.refreshToken)).then(createOkResponse),
  });
}
