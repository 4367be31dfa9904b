import type { Partner, PersonAlias, Session, SessionPlayer, User } from '../wire/records';

export interface SetRecord {
  won: number;
  lost: number;
}

/** One human as the viewer knows them, whoever logged the session. */
export interface Person {
  /** The account id of a linked player, else a partner id after aliases, else the player row id. */
  key: string;
  name: string;
  userId: string | null;
  /** The viewer's own partner record for this person. */
  ownPartnerId: string | null;
  isViewer: boolean;
  /** True for "Former partner" and "Former player". */
  isFormer: boolean;
}

export interface PeopleDirectory {
  resolvePlayer: (session: Session, player: SessionPlayer) => Person;
  resolvePartner: (partner: Partner) => Person;
}

export interface HistoryEntry {
  session: Session;
  /** Everyone in the session except the viewer, each once. */
  people: readonly Person[];
  /** The viewer's sets in this entry, or null for "not entered". */
  sets: SetRecord | null;
  /** True when another visible entry describes the same outing. */
  isCountedOnce: boolean;
}

export interface PlayHistoryInput {
  user: User;
  partners: readonly Partner[];
  personAliases: readonly PersonAlias[];
  /** Casual sessions and ended round robins, hidden ones included, in any order. */
  endedSessions: readonly Session[];
}

/** The single computation behind Home, History, Stats and Person. */
export interface PlayHistory {
  directory: PeopleDirectory;
  /** Visible entries, newest first. */
  entries: readonly HistoryEntry[];
}
