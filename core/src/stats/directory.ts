import { FORMER_PARTNER_NAME, FORMER_PLAYER_NAME } from '../contacts';
import type { Partner, Session, SessionPlayer } from '../wire/records';
import { compareNames } from './ordering';
import type { PeopleDirectory, Person, PlayHistoryInput } from './types';

/** Shown for an account that has not set its display name yet. */
const UNNAMED_PLAYER_NAME = 'Player';

function createPerson(key: string, name: string | null, userId: string | null): Person {
  return {
    key,
    name: name ?? UNNAMED_PLAYER_NAME,
    userId,
    ownPartnerId: null,
    isViewer: false,
    isFormer: false,
  };
}

function createFormerPerson(key: string, name: string): Person {
  return { ...createPerson(key, name, null), isFormer: true };
}

function createPartnerPerson({ id, name, linkedUserId }: Partner): Person {
  return { ...createPerson(linkedUserId ?? id, name, linkedUserId), ownPartnerId: id };
}

function indexKnownPeople({ user, partners, personAliases }: PlayHistoryInput) {
  const viewer = { ...createPerson(user.id, user.displayName, user.id), isViewer: true };
  const personByUserId = new Map<string, Person>([[user.id, viewer]]);
  const personByOwnPartnerId = new Map<string, Person>();

  // Of two partners linked to one account, the first by name represents it on every device.
  const sortedPartners = [...partners].sort((left, right) => compareNames(left.name, right.name));
  for (const partner of sortedPartners) {
    const linkedPerson = partner.linkedUserId ? personByUserId.get(partner.linkedUserId) : null;
    const person = linkedPerson ?? createPartnerPerson(partner);
    personByOwnPartnerId.set(partner.id, person);
    if (person.userId) personByUserId.set(person.userId, person);
  }

  const personByPartnerId = new Map(personByOwnPartnerId);
  for (const { fromPartnerId, toPartnerId } of personAliases) {
    const target = personByOwnPartnerId.get(toPartnerId);
    const isSourceLinked = Boolean(personByOwnPartnerId.get(fromPartnerId)?.userId);
    if (target && !isSourceLinked) personByPartnerId.set(fromPartnerId, target);
  }
  return { personByUserId, personByOwnPartnerId, personByPartnerId };
}

export function createPeopleDirectory(input: PlayHistoryInput): PeopleDirectory {
  const viewerId = input.user.id;
  const { personByUserId, personByOwnPartnerId, personByPartnerId } = indexKnownPeople(input);

  function isDeletedByViewer(session: Session, player: SessionPlayer, partnerId: string): boolean {
    if (session.creatorId !== viewerId) return false;
    return player.partnerDeleted || !personByOwnPartnerId.has(partnerId);
  }

  function resolveLinkedPlayer(session: Session, player: SessionPlayer, userId: string): Person {
    const knownPerson = personByUserId.get(userId);
    if (knownPerson) return knownPerson;
    return player.partnerId && isDeletedByViewer(session, player, player.partnerId)
      ? createFormerPerson(player.partnerId, FORMER_PARTNER_NAME)
      : createPerson(userId, player.name, userId);
  }

  function resolveUnlinkedPlayer(session: Session, player: SessionPlayer, partnerId: string) {
    const knownPerson = personByPartnerId.get(partnerId);
    if (knownPerson) return knownPerson;
    return player.partnerDeleted || isDeletedByViewer(session, player, partnerId)
      ? createFormerPerson(partnerId, FORMER_PARTNER_NAME)
      : createPerson(partnerId, player.name, null);
  }

  return {
    resolvePlayer(session, player) {
      if (player.userId) return resolveLinkedPlayer(session, player, player.userId);
      if (player.partnerId) return resolveUnlinkedPlayer(session, player, player.partnerId);
      return createFormerPerson(player.id, FORMER_PLAYER_NAME);
    },
    resolvePartner: (partner) => personByPartnerId.get(partner.id) ?? createPartnerPerson(partner),
    findKnownPerson: (id) => personByUserId.get(id) ?? personByPartnerId.get(id),
  };
}

export function includesPerson(people: readonly Person[], personKey: string): boolean {
  return people.some((person) => person.key === personKey);
}
