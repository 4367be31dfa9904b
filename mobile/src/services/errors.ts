import { RefusalError, type ErrorBody } from '@dinkbook/core';

/** The server answered with a 4xx or 5xx status and an error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.error;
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

/** Returns the text that a screen shows for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RefusalError || error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return 'No connection. Check your signal and try again.';
  if (error instanceof StorageError) {
    return 'Couldn’t save on this phone. Free up some space and try again.';
  }
  return 'Something went wrong. Try again.';
}
