import { getNameKey } from '../contacts';
import type { Partner, PersonAlias, SessionPlayer } from '../wire/records';
import { assertAliasAllowed } from '../writes/aliasRules';
import { RefusalError } from '../writes/RefusalError';
import { compareNames } from './ordering';
import { findPerson } from './people';
import type { Person, PlayHistory } from './types';

/** A partner record as its owner named it. */
export interface PartnerOrigin {
  partnerId: string;
  name: string;
  owner: Person;
  /** A link to an account overrides any alias from this record. */
  isLinked: boolean;
}

export interface AliasSuggestion {
  source: PartnerOrigin;
  target: Partner;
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
  return name && owner ? { partnerId, name, owner, isLinked } : null;
}

function listCoPlayers({ input }: PlayHistory, partnerId: string): SessionPlayer[] {
  const playerByIdentity = new Map<string | null, SessionPlayer>();
  for (const { players } of input.endedSessions) {
    if (!players.some((player) => player.partnerId === partnerId)) continue;
    for (const player of players) playerByIdentity.set(player.userId ?? player.partnerId, player);
  }
  return [...playerByIdentity.values()];
}

/** Returns the `partners` to which the server would accept an alias from `person`. */
function filterAllowedTargets(history: PlayHistory, person: Person, partners: readonly Partner[]) {
  const coPlayers = listCoPlayers(history, person.key);
  return partners.filter((partner) => {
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
  });
}

/** Lists the choices of "Same person as…" by name, except that an equal name comes first. */
export function listAliasTargets(history: PlayHistory, person: Person): Partner[] {
  const targets = filterAllowedTargets(history, person, history.input.partners);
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

/** Pairs each of `people` who is someone else's unlinked partner with the viewer's of that name. */
export function listAliasSuggestions(
  history: PlayHistory,
  people: readonly { person: Person }[],
): AliasSuggestion[] {
  const partnerByNameKey = new Map(
    history.input.partners.map((partner) => [getNameKey(partner.name), partner]),
  );
  return people.flatMap(({ person }) => {
    const namesake = partnerByNameKey.get(getNameKey(person.name));
    if (!namesake || person.userId || person.ownPartnerId) return [];
    const [target] = filterAllowedTargets(history, person, [namesake]);
    const source = findPartnerOrigin(history, person.key);
    return source && target ? [{ source, target }] : [];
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
