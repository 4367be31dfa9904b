import { isObject, SECOND_MS, type ErrorBody } from '@dinkbook/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, NetworkError } from '../errors';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export interface Authorization {
  token: string;
  /** Called when the server answers a request with 401. */
  onTokenRejected: (error: ApiError) => void;
}

/** Resolves with the response body. Rejects with an ApiError or a NetworkError. */
type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

function isErrorBody(body: unknown): body is ErrorBody {
  return isObject(body) && typeof body.error === 'string' && typeof body.message === 'string';
}

function isSuccess({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 204 || (status >= 200 && status < 300 && isObject(data));
}

function createResponseError({ status, data, headers }: AxiosResponse<unknown>): Error {
  // A captive portal or a proxy answers with its own page, whose status says nothing of the API.
  if (!isErrorBody(data)) return new NetworkError(`Status ${status} came without an API body`);
  return new ApiError(status, data, (Number(headers['retry-after']) || 0) * SECOND_MS);
}

export function createRequestSender(apiUrl: string, authorization?: Authorization): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: authorization ? { Authorization: `Bearer ${authorization.token}` } : {},
    validateStatus: null,
  });

  return async <Body>(config: AxiosRequestConfig) => {
    const response = await client.request<Body>(config).catch((error: Error) => {
      // The axios error is not kept as the cause, because it holds the bearer token.
      throw new NetworkError(error.message);
    });
    if (isSuccess(response)) return response.data;
    const error = createResponseError(response);
    if (error instanceof ApiError && error.status === 401) authorization?.onTokenRejected(error);
    throw error;
  };
}
