import type { CodeLogin, Credentials, Registration, Tokens } from '@keenwell/domain/api/accounts';
import type { Role } from '@keenwell/domain/enums';
import { jwtDecode } from 'jwt-decode';
import { ApiError, hasStatus, sendRequest } from './http';
import type { TokenStorage } from './token-storage/types';

const EXPIRY_MARGIN_MS = 30_000;

export interface SessionUser {
  id: string;
  role: Role;
}

export interface Auth {
  /** Reads the stored tokens, without a network request. */
  restoreSession(): Promise<SessionUser | null>;
  register(registration: Registration): Promise<SessionUser>;
  logInWithPassword(credentials: Credentials): Promise<SessionUser>;
  requestCode(email: string): Promise<void>;
  logInWithCode(login: CodeLogin): Promise<SessionUser>;
  logOut(): Promise<void>;
  /** Refreshes first when the token has expired, or when it equals `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
  /** `listener` is called when the server rejects a refresh. A network failure never ends a session. */
  onSessionExpired(listener: () => void): void;
}

function decodeToken(accessToken: string) {
  const { sub, role, exp } = jwtDecode<{ sub: string; role: Role; exp: number }>(accessToken);
  return { user: { id: sub, role }, isExpired: exp * 1000 - EXPIRY_MARGIN_MS < Date.now() };
}

const haveSameUser = (first: string, second: string) =>
  decodeToken(first).user.id === decodeToken(second).user.id;

const createSignedOutError = () =>
  new ApiError(401, { code: 'signed_out', message: 'Please sign in again.' });

export function createAuth(apiUrl: string, storage: TokenStorage): Auth {
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<string> | undefined;
  let expiryListener: (() => void) | undefined;

  async function startSession(path: string, body: unknown): Promise<SessionUser> {
    const issued = await sendRequest<Tokens>(apiUrl, { method: 'POST', path, body });
    await storage.writeTokens(issued);
    tokens = issued;
    return decodeToken(issued.accessToken).user;
  }

  /** Returns `null` when the session has ended. */
  async function requestNewTokens(current: Tokens): Promise<Tokens | null> {
    // Another browser tab may have rotated the stored tokens, signed out, or signed in as another user.
    const stored = await storage.readTokens();
    if (!stored || !haveSameUser(stored.accessToken, current.accessToken)) return null;
    try {
      return await sendRequest<Tokens>(apiUrl, {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: stored.refreshToken },
      });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (tokens === current) await storage.deleteTokens();
      return null;
    }
  }

  async function refreshTokens(current: Tokens): Promise<string> {
    const issued = await requestNewTokens(current);
    // The user signed out while the request was in flight.
    if (tokens !== current) throw createSignedOutError();
    tokens = issued;
    if (!issued) {
      expiryListener?.();
      throw createSignedOutError();
    }
    await storage.writeTokens(issued);
    return issued.accessToken;
  }

  return {
    async restoreSession() {
      tokens ??= await storage.readTokens();
      return tokens && decodeToken(tokens.accessToken).user;
    },
    register: (registration) => startSession('/auth/register', registration),
    logInWithPassword: (credentials) => startSession('/auth/login', credentials),
    requestCode: (email) => sendRequest(apiUrl, { method: 'POST', path: '/auth/code', body: { email } }),
    logInWithCode: (login) => startSession('/auth/code/verify', login),
    async logOut() {
      const refreshToken = (await storage.readTokens())?.refreshToken;
      tokens = null;
      await storage.deleteTokens();
      // Not awaited, so that signing out works offline. The server then ends the session when it expires.
      if (refreshToken)
        sendRequest(apiUrl, { method: 'POST', path: '/auth/logout', body: { refreshToken } }).catch(
          () => undefined,
        );
    },
    async getAccessToken(rejectedToken) {
      // A request that one user started must never be retried as another.
      if (!tokens || (rejectedToken && !haveSameUser(rejectedToken, tokens.accessToken)))
        throw createSignedOutError();
      if (tokens.accessToken !== rejectedToken && !decodeToken(tokens.accessToken).isExpired)
        return tokens.accessToken;
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = undefined));
      return await pendingRefresh;
    },
    onSessionExpired(listener) {
      expiryListener = listener;
    },
  };
}

/** Calls `send` with an access token. After a 401, it refreshes once and calls `send` again. */
export async function runWithAccessToken<Result>(
  auth: Auth,
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const accessToken = await auth.getAccessToken();
  try {
    return await send(accessToken);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    return send(await auth.getAccessToken(accessToken));
  }
}
