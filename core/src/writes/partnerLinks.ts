import type { Partner } from '../wire/records';
import type { PartnerPayload } from '../wire/sync';
import { RefusalError } from './RefusalError';

type PartnerLink = Pick<Partner, 'linkedUserId' | 'linkSource'>;

type LinkedContacts = PartnerLink & Pick<Partner, 'email' | 'phone'>;

/** Returns the id of the account, other than the owner's, that has verified `contact`. */
type FindAccountId = (contact: string) => string | undefined;

export const NO_LINK: PartnerLink = { linkedUserId: null, linkSource: null };

function findContactLink(payload: PartnerPayload, findAccountId: FindAccountId): PartnerLink {
  for (const linkSource of ['email', 'phone'] as const) {
    const contact = payload[linkSource];
    const linkedUserId = contact && findAccountId(contact);
    if (linkedUserId) return { linkedUserId, linkSource };
  }
  return NO_LINK;
}

function findKeptLink(payload: PartnerPayload, stored?: LinkedContacts): PartnerLink | null {
  if (!stored?.linkSource) return null;
  const { linkedUserId, linkSource } = stored;
  const isKept =
    linkSource === 'session'
      ? payload.playedWithUserId !== null
      : payload[linkSource] === stored[linkSource];
  return isKept ? { linkedUserId, linkSource } : null;
}

/**
 * Returns the link that a partner has after a put. A link lasts until the contact that made it
 * changes or, when `playedWithUserId` made it, until that field is sent as null.
 */
export function resolvePartnerLink(
  payload: PartnerPayload,
  stored: LinkedContacts | undefined,
  findAccountId: FindAccountId = () => undefined,
): PartnerLink {
  const link = findKeptLink(payload, stored) ?? findContactLink(payload, findAccountId);
  const { playedWithUserId } = payload;
  return playedWithUserId && playedWithUserId !== link.linkedUserId
    ? { linkedUserId: playedWithUserId, linkSource: 'session' }
    : link;
}

/** `playedWithUserId` may name the account already linked, or one in `coPlayerIds`. */
export function assertPlayedWithAllowed(
  { playedWithUserId }: PartnerPayload,
  stored: PartnerLink | undefined,
  coPlayerIds: ReadonlySet<string>,
): void {
  if (!playedWithUserId || playedWithUserId === stored?.linkedUserId) return;
  if (coPlayerIds.has(playedWithUserId)) return;
  throw new RefusalError({
    status: 403,
    error: 'no_shared_session',
    message: 'You don’t share a session with this player.',
    field: 'playedWithUserId',
  });
}

/** A newly verified contact links an unlinked partner, and an e-mail wins over another's phone. */
export function isReplacedByLink(stored: PartnerLink, link: PartnerLink): boolean {
  if (stored.linkedUserId === link.linkedUserId) return false;
  return !stored.linkSource || (stored.linkSource === 'phone' && link.linkSource === 'email');
}
