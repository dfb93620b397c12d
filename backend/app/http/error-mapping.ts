import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';
import { ZodError } from 'zod';
import { isConnectionError } from '../database/pool';
import { ForbiddenError, HttpError, UnauthorizedError, ValidationError } from '../errors';

const SQLSTATE_SESSION_ENDED = 'KW401';
const SQLSTATE_INSUFFICIENT_PRIVILEGE = '42501';
const SQLSTATE_FOREIGN_KEY_VIOLATION = '23503';
const SQLSTATE_UNIQUE_VIOLATION = '23505';

/** Maps any thrown value to a response. Only server-side failures are logged. */
export function toHttpError(error: unknown, log: FastifyBaseLogger): HttpError {
  const clientError = toClientError(error);
  if (clientError) return clientError;

  const { code, name, stack = '' } = error as FastifyError;
  if (isConnectionError(error)) {
    log.warn({ code }, 'database unavailable');
    return new HttpError(503, 'unavailable', 'Keenwell is busy just now. Please try again in a moment.');
  }
  // An error's message and details can quote health values, so only its type and stack frames are logged.
  log.error(
    { name, code, stackFrames: stack.split('\n').filter((line) => /^\s+at /.test(line)) },
    'request failed',
  );
  log.debug(error);
  return new HttpError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

function toClientError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof pg.DatabaseError) return mapDatabaseError(error);
  if (error instanceof ZodError && error.issues[0])
    return new ValidationError(error.issues[0].path.join('.'), error.issues[0].message);
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) {
    const { instancePath, message = 'This is not valid.' } = error.validation[0];
    return new ValidationError(instancePath.slice(1).replaceAll('/', '.'), message);
  }

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413)
    return new HttpError(413, 'too_large', 'This is too large to send. The limit is 1 MB.');
  if (statusCode === 429)
    return new HttpError(429, 'too_many_requests', 'Too many tries. Please wait a minute.');
  return statusCode < 500 ? new HttpError(statusCode, 'bad_request', message) : undefined;
}

function mapDatabaseError({ code, constraint }: pg.DatabaseError): HttpError | undefined {
  if (code === SQLSTATE_SESSION_ENDED) return new UnauthorizedError();
  // A primary key violation means that a client-generated id belongs to a row that the user cannot see.
  const isForeignId = code === SQLSTATE_UNIQUE_VIOLATION && constraint?.endsWith('_pkey');
  // A foreign key violation means that the parent row was deleted during the request.
  if (isForeignId || code === SQLSTATE_FOREIGN_KEY_VIOLATION || code === SQLSTATE_INSUFFICIENT_PRIVILEGE)
    return new ForbiddenError();
  return undefined;
}
