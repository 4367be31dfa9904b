import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export const FORMER_PARTNER_NAME = 'Former partner';
export const FORMER_PLAYER_NAME = 'Former player';

export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the key by which two names are compared: trimmed, NFKC-normalised and case-folded. */
export function getNameKey(name: string): string {
  // Upper-casing first folds "ß" and "ss" to one key.
  return normalizeText(name.normalize('NFKC')).toUpperCase().toLowerCase();
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Returns `phone` in E.164, or null. A number without a country code needs `regionCode`. */
export function normalizePhone(phone: string, regionCode?: string | null): string | null {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  // Numbers pasted from a contacts app carry invisible bidirectional marks.
  const visibleText = phone.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim();
  const parsed = parsePhoneNumberFromString(visibleText, { defaultCountry, extract: false });
  return parsed?.isPossible() ? parsed.number : null;
}

export function isAppleRelayEmail(email: string): boolean {
  return email.endsWith('@privaterelay.appleid.com');
}
