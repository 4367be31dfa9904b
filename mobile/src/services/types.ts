import type {
  AppleCredential,
  Contact,
  Court,
  CourtQuery,
  CourtSuggestion,
  GameTarget,
  PartnerPayload,
  PlayHistoryInput,
  RoundRobinSession,
  Session,
  SessionPayload,
  SyncWrite,
  UserPayload,
  ViewerSessionPayload,
  WriteRefusal,
} from '@dinkbook/core';

/** The shape that React's `useSyncExternalStore` reads. */
export interface Observable<Snapshot> {
  getSnapshot: () => Snapshot;
  subscribe: (listener: () => void) => () => void;
}

export interface RefusedWrite {
  write: SyncWrite;
  refusal: WriteRefusal;
}

export type RecordSyncState = { status: 'pending' } | ({ status: 'refused' } & RefusedWrite);

/** Settings of one account that stay on this device. */
export interface Preferences {
  gameTarget: GameTarget;
  /** True from an account's first sign-in until the "sessions were waiting" notice is dismissed. */
  showsArrivalNotice: boolean;
  /** True from a sign-up with a name from Apple until the user has confirmed that name. */
  needsProfileReview: boolean;
}

/**
 * The last server copy with the write queue replayed on top. Each field, and each record in it,
 * keeps its identity until its content changes.
 */
export interface AccountSnapshot extends PlayHistoryInput {
  /** Round robins in progress, the viewer's own and shared ones, newest first. */
  activeRoundRobins: readonly RoundRobinSession[];
  /** By record id. A synced record has no entry. */
  syncStates: ReadonlyMap<string, RecordSyncState>;
  /** Oldest first. After a 410 the record is gone from the snapshot, and only Discard remains. */
  refusedWrites: readonly RefusedWrite[];
  preferences: Preferences;
}

export interface AccountStore extends Observable<AccountSnapshot> {
  getSession: (sessionId: string) => Session | undefined;
}

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'retrying';
  /** Null until the first successful sync of this launch. */
  lastSyncedAtMs: number | null;
  /** False until this device has received the account's whole history once. */
  hasCompletedFirstPull: boolean;
}

export interface SyncController extends Observable<SyncStatus> {
  /** Pushes and pulls at once. Resolves with whether it succeeded, and never rejects. */
  syncNow: () => Promise<boolean>;
  /** Polls at the live interval until the returned function is called. */
  startLivePolling: () => () => void;
}

/**
 * Each action resolves once its write is on disk and in the snapshot. It rejects with a
 * RefusalError for invalid input, or a StorageError when the disk refuses. Actions run in call order.
 */
export interface AccountActions {
  saveSession: (session: SessionPayload, options?: { healthOptOut?: boolean }) => Promise<void>;
  /** `update` receives the result of all earlier actions, so rapid edits cannot overwrite each other. */
  updateSession: (
    sessionId: string,
    update: (session: SessionPayload) => SessionPayload,
  ) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
  updateViewerSessionState: (changes: ViewerSessionPayload) => Promise<void>;
  setCreatorHidden: (creatorId: string, isHidden: boolean) => Promise<void>;
  savePartner: (partner: PartnerPayload) => Promise<void>;
  deletePartner: (partnerId: string, options?: { wasWrongPerson?: boolean }) => Promise<void>;
  createPersonAlias: (fromPartnerId: string, toPartnerId: string) => Promise<void>;
  deletePersonAlias: (aliasId: string) => Promise<void>;
  updateUser: (changes: UserPayload) => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** A refused write is fixed by saving its record again, which replaces it. */
  discardRefusedWrite: (writeId: string) => Promise<void>;
  /** Resolves a name clash by moving the refused partner's queued sessions to the existing one. */
  replaceRefusedPartner: (refusedPartnerId: string, existingPartnerId: string) => Promise<void>;
}

/** Calls that need the server. They reject with an ApiError or a NetworkError. */
export interface AccountRequests {
  requestContactCode: (contact: Contact) => Promise<void>;
  /** Resolves once the snapshot holds the updated user. */
  verifyContact: (contact: Contact, code: string) => Promise<void>;
  searchCourts: (query: CourtQuery, signal?: AbortSignal) => Promise<Court[]>;
  suggestCourt: (suggestion: CourtSuggestion) => Promise<Court>;
}

export interface Account {
  store: AccountStore;
  sync: SyncController;
  actions: AccountActions;
  requests: AccountRequests;
}

export type AuthState =
  | { status: 'restoring' }
  /** `needsAppUpdate` is true when a later release wrote the store, so a retry cannot succeed. */
  | { status: 'restoreFailed'; needsAppUpdate: boolean }
  | { status: 'signedOut'; wasTokenRejected: boolean }
  | { status: 'signedIn'; account: Account };

export interface AuthController extends Observable<AuthState> {
  /** Opens the last signed-in account from disk, without a server call. It never rejects. */
  restoreAccount: () => Promise<void>;
  requestSignInCode: (email: string) => Promise<void>;
  signInWithCode: (email: string, code: string) => Promise<void>;
  signInWithApple: (credential: AppleCredential) => Promise<void>;
  /** Clears the account's data from the device. It works offline. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}
