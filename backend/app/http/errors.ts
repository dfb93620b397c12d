import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';
import { ZodError } from 'zod';
import { isOutage } from '../database/pool';
import { forbidden, invalid, Refusal, signedOut } from '../refusals';

const SESSION_ENDED = 'KW401';
const ROW_SECURITY = '42501';

/** What the caller is told about any failure. Only the server's own faults are logged. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError && error.issues[0]) {
    return invalid(error.issues[0].path.join('.'), error.issues[0].message);
  }
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) {
    const { instancePath, message = 'This is not valid.' } = error.validation[0];
    return invalid(instancePath.slice(1).replaceAll('/', '.'), message);
  }
  if (error instanceof pg.DatabaseError && error.code === SESSION_ENDED) return signedOut();
  if (error instanceof pg.DatabaseError && error.code === ROW_SECURITY) return forbidden();

  const { statusCode = 500, code, name, message, stack = '' } = error as FastifyError;
  if (statusCode === 413)
    return new Refusal(413, 'too_large', 'This is too large to send. The limit is 1 MB.');
  if (statusCode === 429)
    return new Refusal(429, 'too_many_requests', 'Too many tries. Please wait a minute.');
  if (statusCode < 500) return new Refusal(statusCode, 'bad_request', message);
  if (isOutage(error)) {
    log.warn({ code }, 'the database does not answer');
    return new Refusal(503, 'unavailable', 'Keenwell is busy just now. Please try again in a moment.');
  }
  // An error's message and details can quote the values that caused it, so only its kind and place are logged.
  log.error({ name, code, at: stack.split('\n').filter((line) => /^\s+at /.test(line)) }, 'request failed');
  log.debug(error);
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}
