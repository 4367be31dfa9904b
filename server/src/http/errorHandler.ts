import { RefusalError, type WriteRefusal } from '@dinkbook/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ConnectionError } from 'sequelize';

import { describeError, getErrorCode } from '../logger';
import { RetryableError } from './errors';

// Socket errors, and the SQLSTATE classes for connections, rollbacks, resources and shutdowns.
const TRANSIENT_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|08|25P03|40|53|57)/;
// pg reports a lost connection with no code.
const LOST_CONNECTION_PATTERN = /^Connection terminated|is not queryable$/;

function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    TRANSIENT_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
    (error instanceof Error && LOST_CONNECTION_PATTERN.test(error.message))
  );
}

/** Express and its body parser give a 4xx `status` to the errors that the request caused. */
function findRefusal(error: unknown): WriteRefusal | null {
  if (error instanceof RefusalError) return error.refusal;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  if (status === 413) return { status, error: 'too_large', message: 'The request is too large.' };
  if (status >= 400 && status < 500) {
    return { status, error: 'bad_request', message: 'The request body must be JSON in UTF-8.' };
  }
  return null;
}

export function refuseUnknownRoute(): never {
  throw new RefusalError({ status: 404, error: 'not_found', message: 'There is no such route.' });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const sendRetryable = ({ status, retryAfterSeconds, body }: RetryableError) =>
      response.status(status).set('Retry-After', String(retryAfterSeconds)).json(body);
    if (error instanceof RetryableError) return sendRetryable(error);

    const refusal = findRefusal(error);
    if (refusal) {
      const { status, ...body } = refusal;
      return response.status(status).json(body);
    }

    logger.error({ error: describeError(error) }, 'request failed');
    if (isDatabaseUnavailable(error)) {
      const message = 'Dinkbook is busy right now. Try again in a moment.';
      return sendRetryable(new RetryableError(503, { error: 'unavailable', message }));
    }
    return response
      .status(500)
      .json({ error: 'internal', message: 'Something went wrong on our side. Try again.' });
  };
}
