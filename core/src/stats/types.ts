import type { ZonedTime } from '../time';
import type { Partner, PersonAlias, Session, SessionPlayer, User } from '../wire/records';

export interface SetRecord {
  won: number;
  lost: number;
}

/** One human as the viewer knows them, whoever logged the session. */
export interface Person {
  /**
   * The account id of a linked player, else a partner id after aliases, else the player row id.
   * A former partner is keyed by partner id, linked or not.
   */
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
  /** Finds the viewer or one of their partners by account id, partner id or aliased partner id. */
  findKnownPerson: (id: string) => Person | undefined;
}

/** Another player of a session, and the viewer's sets with and against them. */
export interface Participant {
  person: Person;
  player: SessionPlayer;
  wonTogether: number;
  lostTogether: number;
  wonAgainst: number;
  lostAgainst: number;
}

export interface HistoryEntry {
  session: Session;
  start: ZonedTime;
  monthIndex: number;
  /** The `getNameKey` of the court's name. */
  courtKey: string | null;
  /** Everyone in the session except the viewer, each once. */
  people: readonly Person[];
  /** In the order of `people`. */
  participants: readonly Participant[];
  viewerPlayerId: string | null;
  /** The viewer's sets in this entry, or null for "not entered". */
  sets: SetRecord | null;
  /** True when another visible entry describes the same outing. */
  isCountedOnce: boolean;
}

/** The entries that count as one session. Most outings have a single entry. */
export interface Outing {
  /** Newest first. */
  entries: readonly HistoryEntry[];
  /** The entry that started first. It gives the outing its start, day and month. */
  firstEntry: HistoryEntry;
  /** The entries whose sets count, newest first. */
  creditedEntries: readonly HistoryEntry[];
  dayIndex: number;
  monthIndex: number;
  durationMin: number;
  /** Everyone in any entry, each once. */
  participants: readonly Participant[];
  sets: SetRecord | null;
}

export interface SessionTotals {
  sessionCount: number;
  /** Null when no session has sets. */
  sets: SetRecord | null;
}

export interface MonthTotals extends SessionTotals {
  monthIndex: number;
}

export interface HistoryMonth extends MonthTotals {
  /** Newest first. */
  entries: readonly HistoryEntry[];
}

export interface PlayHistoryInput {
  user: User;
  partners: readonly Partner[];
  personAliases: readonly PersonAlias[];
  /** Casual sessions and ended round robins, hidden ones included, in any order. */
  endedSessions: readonly Session[];
}

/** The single computation behind Home, History, Stats and Person. Every list is newest first. */
export interface PlayHistory {
  input: PlayHistoryInput;
  directory: PeopleDirectory;
  /** Visible entries. */
  entries: readonly HistoryEntry[];
  /** Entries hidden one by one, except those whose creator is hidden as well. */
  hiddenEntries: readonly HistoryEntry[];
  outings: readonly Outing[];
  /** The months that have a visible entry. */
  months: readonly HistoryMonth[];
}
