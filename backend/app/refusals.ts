import type { Problem } from '@keenwell/domain/api/common';

/** A request that the server declines on purpose. Its message is written for the person who made it. */
export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.problem = { code, message, field };
  }
}

export const invalid = (field: string, message: string, code = 'invalid') =>
  new Refusal(400, code, message, field);

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

/** Also for a record that may not exist: row security makes the two look the same, and so must we. */
export const forbidden = (message = 'This is not shared with you.') => new Refusal(403, 'forbidden', message);

export const conflict = (code: string, message: string, field?: string) =>
  new Refusal(409, code, message, field);
