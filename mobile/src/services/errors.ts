import { RefusalError, type ErrorBody } from '@dinkbook/core';

/** The server answered with a 4xx or 5xx status and an error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** The `Retry-After` header, or 0 without one. */
  readonly retryAfterMs: number;

  constructor(status: number, body: ErrorBody, retryAfterMs = 0) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.error;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The request timed out, did not reach the server, or was answered by something else. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The device's storage rejected a read or a write. */
export class StorageError extends Error {
  override name = 'StorageError';
}

/** The account's store was written by a later release of the app. */
export class StoreFormatError extends Error {
  override name = 'StoreFormatError';
}

export function ignoreError(): void {}

/** Returns the text that a screen shows for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RefusalError || error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return 'No connection. Check your signal and try again.';
  if (error instanceof StorageError) {
    return 'Couldn’t save on this phone. Free up some space and try again.';
  }
  if (error instanceof StoreFormatError) {
    return 'Your sessions were saved by a newer Dinkbook. Update the app to open them.';
  }
  return 'Something went wrong. Try again.';
}
