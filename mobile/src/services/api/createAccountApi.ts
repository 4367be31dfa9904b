import type {
  Contact,
  Court,
  CourtQuery,
  CourtSuggestion,
  HistoryPage,
  SyncWrite,
  User,
  WriteResult,
} from '@dinkbook/core';

import { createRequestSender, type Authorization } from './createRequestSender';

export interface SyncRequestOptions {
  signal: AbortSignal;
  /** In milliseconds. */
  timeout: number;
}

export type AccountApi = ReturnType<typeof createAccountApi>;

/** The routes that need the bearer token. */
export function createAccountApi(apiUrl: string, authorization: Authorization) {
  const sendRequest = createRequestSender(apiUrl, authorization);
  return {
    pushWrites: (writes: readonly SyncWrite[], options: SyncRequestOptions) =>
      sendRequest<WriteResult[]>({ method: 'POST', url: '/sync', data: writes, ...options }),

    pullHistory: (cursor: string | null, options: SyncRequestOptions) =>
      sendRequest<HistoryPage>({ url: '/history', params: { since: cursor }, ...options }),

    requestContactCode: (contact: Contact) =>
      sendRequest({ method: 'POST', url: '/auth/code', data: contact }),

    verifyContact: async (contact: Contact, code: string) => {
      const config = { method: 'POST', url: '/me/contacts', data: { ...contact, code } };
      return (await sendRequest<{ user: User }>(config)).user;
    },

    searchCourts: async (query: CourtQuery, signal?: AbortSignal) => {
      const config = { url: '/courts', params: query, signal };
      return (await sendRequest<{ courts: Court[] }>(config)).courts;
    },

    suggestCourt: async (suggestion: CourtSuggestion) => {
      const config = { method: 'POST', url: '/courts', data: suggestion };
      return (await sendRequest<{ court: Court }>(config)).court;
    },

    revokeToken: () => sendRequest({ method: 'POST', url: '/auth/sign-out' }),

    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/me' }),
  };
}
