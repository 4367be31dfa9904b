import type { PersonAlias } from '../wire/records';
import { RefusalError } from './RefusalError';
import type { PlayerIdentity } from './sessionRules';

export interface AliasWriteContext {
  /** The accounts that the two partners are linked to. */
  fromLinkedUserId: string | null;
  toLinkedUserId: string | null;
  /** The viewer's aliases. */
  aliases: readonly PersonAlias[];
  /** The players of the viewer's sessions that hold `fromPartnerId`. */
  coPlayers: readonly PlayerIdentity[];
}

function createAliasError(error: string, message: string): RefusalError {
  return new RefusalError({ status: 422, error, message, field: 'toPartnerId' });
}

/** A person has one alias, so a put replaces the one with its id or its `fromPartnerId`. */
export function isReplacedByAlias(stored: PersonAlias, alias: PersonAlias): boolean {
  return stored.id === alias.id || stored.fromPartnerId === alias.fromPartnerId;
}

/** Applies the rules of "Same person as…". Throws a RefusalError. */
export function assertAliasAllowed(alias: PersonAlias, context: AliasWriteContext): void {
  const { fromPartnerId, toPartnerId } = alias;
  if (fromPartnerId === toPartnerId) {
    throw createAliasError('alias_to_self', 'Pick a different person.');
  }
  if (context.fromLinkedUserId) {
    throw createAliasError('alias_linked', 'This player is already linked to an account.');
  }

  const otherAliases = context.aliases.filter((stored) => !isReplacedByAlias(stored, alias));
  const isChain = otherAliases.some(
    (other) => other.fromPartnerId === toPartnerId || other.toPartnerId === fromPartnerId,
  );
  if (isChain) {
    throw createAliasError('alias_chain', 'One of these two is already joined to someone else.');
  }

  const targetPartnerIds = new Set<string | null>([toPartnerId]);
  for (const other of otherAliases) {
    if (other.toPartnerId === toPartnerId) targetPartnerIds.add(other.fromPartnerId);
  }
  const isTarget = ({ partnerId, userId }: PlayerIdentity) =>
    userId ? userId === context.toLinkedUserId : targetPartnerIds.has(partnerId);
  if (context.coPlayers.some(isTarget)) {
    throw createAliasError(
      'alias_same_session',
      'These two played in one session, so they can’t be the same person.',
    );
  }
}
