import type { Partner, User } from '@dinkbook/core';

/** Returns the contact by which the partner would be linked. A phone needs an SMS gateway. */
export function getLinkableContact(partner: Partner, user: User): string | null {
  return partner.email ?? (user.canVerifyPhone ? partner.phone : null);
}

export function formatLinkableContactKinds({ canVerifyPhone }: User): string {
  return canVerifyPhone ? 'e-mail or phone' : 'e-mail';
}

export function formatMissingContactHint(user: User): string {
  return `Add their ${formatLinkableContactKinds(user)} so they get the credit`;
}

export function formatInvitation(partner: Partner, user: User): string {
  const greeting = `Hi ${partner.name}! I keep our pickleball games in the Dinkbook app.`;
  const contact = getLinkableContact(partner, user);
  if (contact === null) {
    return `${greeting} Sign up and tell me which e-mail you used, and they’ll all count for you too.`;
  }
  const step = partner.email ? `Sign up with ${contact}` : `Sign up and confirm ${contact}`;
  return `${greeting} ${step} and they’ll all be waiting for you.`;
}

export function describePhoneUse({ canVerifyPhone }: User): string {
  return canVerifyPhone
    ? 'We’ll text you a code. Then partners who have your number can credit you. It’s never shown to anyone.'
    : 'Kept on your profile and never shown to anyone. Partners find you by your e-mail.';
}

export function formatOwnPhone({ phone, phoneVerified, canVerifyPhone }: User): string {
  if (phone === null) return 'Not added';
  return phoneVerified || !canVerifyPhone ? phone : `${phone} · not confirmed yet`;
}
