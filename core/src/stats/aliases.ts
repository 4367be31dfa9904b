import { getNameKey } from '../contacts';
import type { Partner, PersonAlias, SessionPlayer } from '../wire/records';
import { assertAliasAllowed } from '../writes/aliasRules';
import { RefusalError } from '../writes/RefusalError';
import { compareNames } from './ordering';
import { findPerson } from './people';
import type { Person, PlayHistory } from './types';

/** A partner record as its owner named it. */
export interface PartnerOrigin {
  name: string;
  owner: Person;
  /** A link to an account overrides any alias from this record. */
  isLinked: boolean;
}

/** Someone met in shared sessions, and the viewer's partner of that name who may be them. */
export interface Namesakes {
  person: Person;
  partner: Partner;
}

export interface JoinedAlias {
  alias: PersonAlias;
  source: PartnerOrigin;
}

export function findPartnerOrigin(history: PlayHistory, partnerId: string): PartnerOrigin | null {
  const { user, partners, endedSessions } = history.input;
  const isPartnerRow = (player: SessionPlayer) => player.partnerId === partnerId;
  const ownPartner = partners.find((partner) => partner.id === partnerId);
  const session = endedSessions.find(({ players }) => players.some(isPartnerRow));
  const player = session?.players.find(isPartnerRow);
  const name = ownPartner?.name ?? player?.name;
  const isLinked = Boolean(ownPartner?.linkedUserId ?? player?.userId);
  const owner = findPerson(history, session?.creatorId ?? user.id);
  return name && owner ? { name, owner, isLinked } : null;
}

/** Maps each of `partnerIds` to the players of the sessions that hold it, hidden ones included. */
function indexCoPlayers({ input }: PlayHistory, partnerIds: readonly string[]) {
  const coPlayersByPartnerId = new Map<string | null, SessionPlayer[]>(
    partnerIds.map((partnerId) => [partnerId, []]),
  );
  if (partnerIds.length === 0) return coPlayersByPartnerId;
  for (const { players } of input.endedSessions) {
    for (const { partnerId } of players) coPlayersByPartnerId.get(partnerId)?.push(...players);
  }
  return coPlayersByPartnerId;
}

/** Whether the server would accept an alias from `person` to `partner`. */
function isAliasAllowed(
  history: PlayHistory,
  person: Person,
  partner: Partner,
  coPlayers: readonly SessionPlayer[] = [],
): boolean {
  try {
    assertAliasAllowed(
      { id: '', fromPartnerId: person.key, toPartnerId: partner.id },
      {
        fromLinkedUserId: person.userId,
        toLinkedUserId: partner.linkedUserId,
        aliases: history.input.personAliases,
        coPlayers,
      },
    );
    return true;
  } catch (error) {
    if (error instanceof RefusalError) return false;
    throw error;
  }
}

/** Lists the choices of "Same person as…" by name, except that an equal name comes first. */
export function listAliasTargets(history: PlayHistory, person: Person): Partner[] {
  const coPlayers = indexCoPlayers(history, [person.key]).get(person.key);
  const targets = history.input.partners.filter((partner) =>
    isAliasAllowed(history, person, partner, coPlayers),
  );
  const namesake = findPartnerByName(targets, person.name);
  return targets.sort(
    (left, right) =>
      Number(right === namesake) - Number(left === namesake) || compareNames(left.name, right.name),
  );
}

export function findPartnerByName(partners: readonly Partner[], name: string): Partner | undefined {
  const nameKey = getNameKey(name);
  return partners.find((partner) => getNameKey(partner.name) === nameKey);
}

/** Lists the pairs to suggest for joining. Equal names never merge without the viewer's consent. */
export function listNamesakes(
  history: PlayHistory,
  people: readonly { person: Person }[],
): Namesakes[] {
  const partnerByNameKey = new Map(
    history.input.partners.map((partner) => [getNameKey(partner.name), partner]),
  );
  const candidates = people.flatMap(({ person }) => {
    const partner = person.ownPartnerId ? null : partnerByNameKey.get(getNameKey(person.name));
    return partner ? [{ person, partner }] : [];
  });
  const coPlayersByPartnerId = indexCoPlayers(
    history,
    candidates.map(({ person }) => person.key),
  );
  return candidates.filter(({ person, partner }) => {
    // An account is joined by linking the partner to it, which needs an unlinked, unaliased partner.
    if (person.userId) return history.directory.resolvePartner(partner).key === partner.id;
    return isAliasAllowed(history, person, partner, coPlayersByPartnerId.get(person.key));
  });
}

/** Lists the aliases that join another partner record to `person`. */
export function listJoinedAliases(history: PlayHistory, person: Person): JoinedAlias[] {
  return history.input.personAliases.flatMap((alias) => {
    if (history.directory.findKnownPerson(alias.toPartnerId)?.key !== person.key) return [];
    const source = findPartnerOrigin(history, alias.fromPartnerId);
    return source && !source.isLinked ? [{ alias, source }] : [];
  });
}
