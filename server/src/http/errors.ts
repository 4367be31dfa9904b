import { ACCOUNT_DELETED, RefusalError, type ErrorBody } from '@dinkbook/core';

/** A failure after which the same request can succeed. It is answered with `Retry-After`. */
export class RetryableError extends Error {
  readonly status: 429 | 503;
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number;

  constructor(status: 429 | 503, body: ErrorBody, retryAfterSeconds = 5) {
    super(body.message);
    this.name = 'RetryableError';
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createUnauthorizedError(): RefusalError {
  return new RefusalError({ status: 401, error: 'unauthorized', message: 'Sign in to continue.' });
}

export function createAccountDeletedError(): RefusalError {
  const message = 'This account has been deleted.';
  return new RefusalError({ status: 401, error: ACCOUNT_DELETED, message });
}
