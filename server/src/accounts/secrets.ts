import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of `secret` in hexadecimal. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
