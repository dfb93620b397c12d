import type { ErrorResponse } from '@keenwell/domain/api/common';

/** An expected request failure. `message` is displayed to the user. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.body = { code, message, field };
  }
}

export class ValidationError extends HttpError {
  constructor(field: string, message: string, code = 'invalid') {
    super(400, code, message, field);
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'signed_out', 'Please sign in again.');
  }
}

/** Also used for a record that does not exist, because row-level security makes the two cases indistinguishable. */
export class ForbiddenError extends HttpError {
  constructor(message = 'This is not shared with you.') {
    super(403, 'forbidden', message);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, field?: string) {
    super(409, code, message, field);
  }
}

/** Throws `ForbiddenError` when a query under row-level security returned no `row`. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new ForbiddenError();
  return row;
}
