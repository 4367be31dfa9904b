import { text as readText } from 'node:stream/consumers';

import { createApiClient } from './apiClient';
import { listenOnLoopback } from './testServer';

interface ProxiedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  body: any;
}

interface ProxiedResponse {
  status: number;
  /** A string is sent as it is, and anything else as JSON. */
  body: any;
  headers?: Headers;
}

/** `callBackend` sends the request to the backend. A result of null cuts the connection. */
export type Interceptor = (
  request: ProxiedRequest,
  callBackend: () => Promise<ProxiedResponse>,
) => ProxiedResponse | null | Promise<ProxiedResponse | null>;

export const forwardRequest: Interceptor = (_request, callBackend) => callBackend();
export const dropRequest: Interceptor = () => null;
export const dropResponse: Interceptor = (_request, callBackend) => callBackend().then(() => null);

export function createErrorResponse(status: number, headers = {}): ProxiedResponse {
  const body = { error: 'injected', message: `Injected status ${status}` };
  return { status, body, headers: new Headers(headers) };
}

/** Starts a loopback proxy that records, and can disturb, one device's requests to `backend`. */
export async function startDeviceNetwork(backend) {
  const { url, close } = await listenOnLoopback(async (incoming, outgoing) => {
    const bodyText = await readText(incoming).catch(() => null);
    if (bodyText === null) return;
    const { pathname: path, searchParams: query } = new URL(incoming.url, url);
    const body = bodyText ? JSON.parse(bodyText) : undefined;
    const request = { method: incoming.method, path, query, body };
    network.requests.push(request);

    const client = createApiClient(backend.url, incoming.headers.authorization?.split(' ')[1]);
    const callBackend = () => client.sendRequest(incoming.method, incoming.url, body);
    const response = await network.intercept(request, callBackend);
    if (!response) return void outgoing.destroy();
    const retryAfter = response.headers?.get('Retry-After');
    outgoing.writeHead(response.status, retryAfter ? { 'Retry-After': retryAfter } : {});
    outgoing.end(typeof response.body === 'string' ? response.body : JSON.stringify(response.body));
  });

  const network = {
    url,
    mail: backend.mail,
    close,
    requests: [] as ProxiedRequest[],
    intercept: forwardRequest,
    /** Applies `interceptor` to the next request for `path` only. */
    interceptOnce(path: string, interceptor: Interceptor) {
      network.intercept = (request, callBackend) => {
        if (request.path !== path) return callBackend();
        network.intercept = forwardRequest;
        return interceptor(request, callBackend);
      };
    },
    getPushedBatches: () =>
      network.requests.filter(({ path }) => path === '/sync').map(({ body }) => body),
  };
  return network;
}
