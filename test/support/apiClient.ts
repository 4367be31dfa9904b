import { randomUUID } from 'node:crypto';

import { normalizeEmail } from '@dinkbook/core';

export const createPut = (table: string, payload) => ({
  id: randomUUID(),
  table,
  op: 'put',
  payload,
});

export const createDelete = (table: string, id: string) => ({
  id: randomUUID(),
  table,
  op: 'delete',
  payload: { id },
});

export const createEmail = () => `${randomUUID()}@example.com`;

export function createApiClient(baseUrl: string, token?: string) {
  /** Resolves for any status. */
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  /** Resolves with the body of a 2xx answer, and rejects for any other. */
  async function requestBody(method: string, path: string, body?: unknown) {
    const response = await sendRequest(method, path, body);
    if (response.status < 300) return response.body;
    throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
  }

  const pushWrites = (writes) => requestBody('POST', '/sync', writes);

  /** Like `pushWrites`, but rejects when a write is refused. */
  async function saveWrites(...writes) {
    const refusal = (await pushWrites(writes)).find((result) => !result.ok);
    if (refusal) throw new Error(`A write was refused: ${JSON.stringify(refusal)}`);
  }

  const pullPage = (since?: string) =>
    requestBody('GET', since ? `/history?since=${encodeURIComponent(since)}` : '/history');

  /** Follows the cursor to the last page, and concatenates the pages. */
  async function pullHistory(since?: string) {
    const pages = [await pullPage(since)];
    while (pages.at(-1).more) pages.push(await pullPage(pages.at(-1).cursor));
    return {
      ...pages.at(-1),
      partners: pages.flatMap((page) => page.partners),
      sessions: pages.flatMap((page) => page.sessions),
      personAliases: pages.flatMap((page) => page.personAliases),
      removed: pages.flatMap((page) => page.removed),
    };
  }

  return { sendRequest, requestBody, pushWrites, saveWrites, pullPage, pullHistory };
}

/** Signs in with a mailed code, which creates the account when `email` is new. */
export async function signUp(backend, { email = createEmail(), displayName = undefined } = {}) {
  const { requestBody } = createApiClient(backend.url);
  await requestBody('POST', '/auth/code', { email });
  const code = backend.mail.getLatestCode(normalizeEmail(email));
  const { token, user } = await requestBody('POST', '/auth/verify', { email, code });
  const client = createApiClient(backend.url, token);
  if (displayName) await client.saveWrites(createPut('users', { displayName }));
  return { ...client, token, id: user.id, email: user.email };
}
