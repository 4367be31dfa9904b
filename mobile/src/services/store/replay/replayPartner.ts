import { resolvePartnerLink, type Partner } from '@dinkbook/core';

import { hasDeletion } from '../pendingWrites';
import type { ReplaySource } from './ReplaySource';

/** Ignores a queued delete, because a deleted partner keeps their link and credit. */
export function replayPartnerPuts(source: ReplaySource, partnerId: string): Partner | undefined {
  let partner = source.serverCopy.partners.getRecord(partnerId);
  for (const { write } of source.queue.getRecordWrites(partnerId)) {
    if (write.table !== 'partners' || write.op !== 'put') continue;
    const { id, name, email, phone } = write.payload;
    // Only the server knows which account has a contact, so a new link arrives with the pull.
    partner = { id, name, email, phone, ...resolvePartnerLink(write.payload, partner) };
  }
  return partner;
}

export function replayPartner(source: ReplaySource, partnerId: string): Partner | undefined {
  if (hasDeletion(source.queue.getRecordWrites(partnerId))) return undefined;
  return replayPartnerPuts(source, partnerId);
}
