import type { ErrorResponse } from '@keenwell/domain/api/common';

/** React Native on Android has no default HTTP timeout. */
const REQUEST_TIMEOUT_MS = 20_000;

export class ApiError extends Error {
  /** 0 when no valid response arrived. */
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, { code, message, field }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

export class NetworkError extends ApiError {
  constructor() {
    super(0, { code: 'network', message: 'No valid response from the server' });
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the server rejected the request itself, so that sending it again unchanged cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Resolve with a `Uint8Array` instead of parsed JSON. */
  isBinary?: boolean;
}

/** A body that is not the API's JSON, such as a proxy's or captive portal's page, counts as a network failure. */
export function parseResponse(status: number, text: string): unknown {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    throw new NetworkError();
  }
  if (status < 300) return body;
  const isErrorResponse = typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
  throw isErrorResponse ? new ApiError(status, body as ErrorResponse) : new NetworkError();
}

export async function sendRequest<Result>(
  apiUrl: string,
  request: ApiRequest,
  accessToken?: string,
): Promise<Result> {
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl + buildPath(request), {
      method: request.method ?? 'GET',
      headers: {
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: request.body === undefined ? undefined : JSON.stringify(request.body),
      signal: abortController.signal,
    });
    if (request.isBinary && response.ok) return new Uint8Array(await response.arrayBuffer()) as Result;
    return parseResponse(response.status, await response.text()) as Result;
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError();
  } finally {
    clearTimeout(timeout);
  }
}

function buildPath({ path, query = {} }: ApiRequest): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined && value !== '');
  if (entries.length === 0) return path;
  return `${path}?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString()}`;
}
