import {
  assertAliasAllowed,
  createDeletedError,
  createMissingRecordError,
  type AliasWriteContext,
  type PersonAlias,
} from '@dinkbook/core';

import type { PartnerRow } from '../db/models/partners';

/** The stored records that a put of one alias reads. */
export interface AliasState extends Pick<AliasWriteContext, 'aliases' | 'coPlayers'> {
  ownerId: string;
  isDeleted: boolean;
  source: PartnerRow | null;
  target: PartnerRow | null;
}

/** Throws a RefusalError. A partner that the owner cannot see is treated as missing. */
export function assertAliasPutAllowed(alias: PersonAlias, state: AliasState): void {
  const { ownerId, source, target, aliases, coPlayers } = state;
  if (state.isDeleted) throw createDeletedError('“Same person” link');
  if (target?.ownerId !== ownerId) throw createMissingRecordError('partner', 'toPartnerId');
  if (target.deletedAt) throw createDeletedError('partner');
  if (!source || (source.ownerId !== ownerId && coPlayers.length === 0)) {
    throw createMissingRecordError('player', 'fromPartnerId');
  }
  assertAliasAllowed(alias, {
    fromLinkedUserId: source.linkedUserId,
    toLinkedUserId: target.linkedUserId,
    aliases,
    coPlayers,
  });
}
