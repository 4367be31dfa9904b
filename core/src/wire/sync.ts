import type {
  Partner,
  PersonAlias,
  Session,
  SessionFields,
  User,
  ViewerSessionState,
} from './records';

export interface UserPayload {
  displayName?: string;
  phone?: string | null;
  healthSync?: boolean;
  hiddenCreatorIds?: string[];
}

export interface PartnerPayload {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  playedWithUserId?: string | null;
}

/** A new row has `userId` (the creator) or `partnerId`. A stored row's ids are ignored. */
export interface SessionPlayerPayload {
  id: string;
  userId: string | null;
  partnerId: string | null;
  opponent: boolean;
}

export interface SessionPayload extends SessionFields {
  players: SessionPlayerPayload[];
}

export interface ViewerSessionPayload extends Partial<ViewerSessionState> {
  sessionId: string;
}

export type DeletableTable = 'partners' | 'sessions' | 'person_aliases';

export type WriteOperation =
  | { table: 'users'; op: 'put'; payload: UserPayload }
  | { table: 'partners'; op: 'put'; payload: PartnerPayload }
  | { table: 'sessions'; op: 'put'; payload: SessionPayload }
  | { table: 'session_players'; op: 'put'; payload: ViewerSessionPayload }
  | { table: 'person_aliases'; op: 'put'; payload: PersonAlias }
  | { table: DeletableTable; op: 'delete'; payload: { id: string } };

export type SyncWrite = WriteOperation & { id: string };

export interface ErrorBody {
  error: string;
  message: string;
}

export interface WriteRefusal extends ErrorBody {
  status: number;
  /** The path of the payload field that caused the refusal. */
  field?: string;
}

export type WriteResult = { id: string; ok: true } | ({ id: string; ok: false } & WriteRefusal);

export interface RemovedRecord {
  table: DeletableTable;
  id: string;
}

export interface HistoryPage {
  cursor: string;
  more: boolean;
  user: User;
  partners: Partner[];
  sessions: Session[];
  personAliases: PersonAlias[];
  removed: RemovedRecord[];
}
