import type { AppleCredential, SignInResponse } from '@dinkbook/core';

import { createRequestSender } from './createRequestSender';

/** The routes that need no token. */
export function createSignInApi(apiUrl: string) {
  const sendRequest = createRequestSender(apiUrl);
  return {
    requestCode: (email: string) =>
      sendRequest({ method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (email: string, code: string) =>
      sendRequest<SignInResponse>({ method: 'POST', url: '/auth/verify', data: { email, code } }),
    verifyAppleCredential: (credential: AppleCredential) =>
      sendRequest<SignInResponse>({ method: 'POST', url: '/auth/apple', data: credential }),
  };
}
