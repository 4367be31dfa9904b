export interface User {
  id: string;
  displayName: string | null;
  email: string | null;
  phone: string | null;
  phoneVerified: boolean;
  canVerifyPhone: boolean;
  healthSync: boolean;
  hiddenCreatorIds: string[];
}

/** `session` is a link made with `playedWithUserId`, which needs no contact. */
export type LinkSource = 'email' | 'phone' | 'session';

export interface Partner {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  linkedUserId: string | null;
  linkSource: LinkSource | null;
}

export interface PersonAlias {
  id: string;
  fromPartnerId: string;
  toPartnerId: string;
}

export interface Match {
  id: string;
  /** 1-based, continuing across rounds. */
  order: number;
  /** Session player ids. */
  sideA: string[];
  sideB: string[];
  scoreA: number | null;
  scoreB: number | null;
}

export type RoundRobinState = 'in_progress' | 'finished' | 'abandoned';

export interface RoundRobin {
  id: string;
  state: RoundRobinState;
  lastScoredAt: string | null;
  /** Ascending by `order`. */
  matches: Match[];
}

export interface SessionPlayer {
  id: string;
  /** For the creator, their partner's name. For others, the display name, else the creator's name. */
  name: string | null;
  /** Both ids are null once the player's account is deleted. */
  partnerId: string | null;
  userId: string | null;
  partnerDeleted: boolean;
  opponent: boolean;
}

export type SessionKind = 'casual' | 'round_robin';

export interface SessionFields {
  id: string;
  kind: SessionKind;
  courtId: string | null;
  /** Free text, or the directory court's name at the time it was picked. */
  courtText: string | null;
  startedAt: string;
  utcOffsetMin: number;
  durationMin: number;
  setsWon: number | null;
  setsLost: number | null;
  roundRobin: RoundRobin | null;
}

/** The fields of the viewer's own player row. */
export interface ViewerSessionState {
  hidden: boolean;
  healthWritten: boolean;
  healthOptOut: boolean;
  healthWorkoutId: string | null;
  /** The written workout's ISO 8601 interval, `start/end`, by which any device detects an edit. */
  healthWorkoutInterval: string | null;
}

export interface Session extends SessionFields, ViewerSessionState {
  creatorId: string;
  /** The directory court's current name, else `courtText`. */
  courtName: string | null;
  createdAt: string;
  updatedAt: string;
  /** In the order that the creator sent them. */
  players: SessionPlayer[];
}

export interface RoundRobinSession extends Session {
  roundRobin: RoundRobin;
}

export type CourtSetting = 'indoor' | 'outdoor' | 'both' | 'unknown';

export interface Court {
  id: string;
  name: string;
  address: string;
  lat: number | null;
  lng: number | null;
  courtsCount: number | null;
  indoor: CourtSetting;
  bookingUrl: string | null;
  status: 'pending' | 'approved';
  distanceKm: number | null;
}
