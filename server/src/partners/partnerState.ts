import {
  assertPartnerAllowed,
  assertPlayedWithAllowed,
  createDeletedError,
  createForbiddenError,
  getNameKey,
  NO_LINK,
  resolvePartnerLink,
  type Partner,
  type PartnerPayload,
  type User,
} from '@dinkbook/core';

import type { PartnerRow } from '../db/models/partners';
import type { TableWrite } from '../sync/writer';

export type PartnerWrite = TableWrite<'partners'>;

/** The stored records that partner writes read, held in memory. */
export interface PartnerState {
  owner: Pick<User, 'id' | 'email' | 'phone'>;
  /** At least the owner's live partners and those that the writes name. */
  partners: Map<string, PartnerRow>;
  /** Other accounts, by verified e-mail and phone. */
  accountIdsByContact: ReadonlyMap<string | null, string>;
  /** Other accounts that share a session with the owner. */
  coPlayerIds: ReadonlySet<string>;
}

function getPutFields(state: PartnerState, payload: PartnerPayload, stored?: PartnerRow) {
  if (stored?.deletedAt) throw createDeletedError('partner');
  const { name, email, phone } = payload;
  const nameKey = getNameKey(name);
  const otherPartners = [...state.partners.values()].filter(
    (other) => other.ownerId === state.owner.id && !other.deletedAt && other !== stored,
  );
  assertPartnerAllowed(payload, {
    owner: state.owner,
    isNameTaken: otherPartners.some((other) => other.nameKey === nameKey),
    otherPartnerCount: otherPartners.length,
  });
  assertPlayedWithAllowed(payload, stored, state.coPlayerIds);
  const findAccountId = (contact: string) => state.accountIdsByContact.get(contact);
  return { name, nameKey, email, phone, ...resolvePartnerLink(payload, stored, findAccountId) };
}

/** Returns the row that `write` leaves. Throws a RefusalError. */
export function getNextPartner(state: PartnerState, write: PartnerWrite, now: Date): PartnerRow {
  const { id } = write.payload;
  const stored = state.partners.get(id);
  if (stored && stored.ownerId !== state.owner.id) throw createForbiddenError();

  // A delete of an unknown id also leaves a row, which the owner's queued sessions can name.
  const row = stored ?? { id, ownerId: state.owner.id, ...NO_LINK, createdAt: now };
  return write.op === 'put'
    ? { ...row, ...getPutFields(state, write.payload, stored), deletedAt: null }
    : { ...row, name: null, nameKey: null, email: null, phone: null, deletedAt: now };
}

/** Returns null for a deleted partner. */
export function toPartnerRecord(row: PartnerRow): Partner | null {
  const { id, name, email, phone, linkedUserId, linkSource } = row;
  return name === null ? null : { id, name, email, phone, linkedUserId, linkSource };
}
