import type { User } from './records';

export type Contact = { email: string } | { phone: string };

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string | null;
  /** The raw nonce. The identity token carries its SHA-256 digest in hexadecimal. */
  nonce: string;
  /** Apple supplies the name on the first authorization only. */
  displayName: string | null;
}

export interface SignInResponse {
  token: string;
  user: User;
}
