import type {
  DeletableTable,
  Partner,
  PersonAlias,
  RoundRobinSession,
  Session,
  User,
} from '@dinkbook/core';
import isDeepEqual from 'fast-deep-equal';

import { createObservable, type WritableObservable } from '../createObservable';
import type { AccountSnapshot, AccountStore, Preferences } from '../types';
import { RecordList } from './RecordList';
import { replayPartner } from './replay/replayPartner';
import { replayPersonAliases } from './replay/replayPersonAliases';
import { replaySession } from './replay/replaySession';
import type { ReplaySource } from './replay/ReplaySource';
import { replayUser } from './replay/replayUser';
import { SyncStateIndex } from './SyncStateIndex';

function isInProgress(session: Session | undefined): session is RoundRobinSession {
  return session?.roundRobin?.state === 'in_progress';
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return isDeepEqual(previous, next) ? previous : next;
}

function hasSameFields(left: AccountSnapshot, right: AccountSnapshot): boolean {
  const fields = Object.keys(left) as (keyof AccountSnapshot)[];
  return fields.every((field) => left[field] === right[field]);
}

/** Keeps the snapshot current by replaying only the records that a write or a pull touched. */
export class AccountView implements AccountStore {
  private readonly endedSessions = new RecordList<Session>();
  private readonly activeRoundRobins = new RecordList<RoundRobinSession>();
  private readonly partners = new RecordList<Partner>();
  private readonly queuedPartnerIds = new Set<string>();
  private readonly syncStateIndex: SyncStateIndex;
  private readonly observable: WritableObservable<AccountSnapshot>;
  private sortedActiveRoundRobins: readonly RoundRobinSession[] = [];
  private personAliases: readonly PersonAlias[];
  private user: User;

  constructor(
    private readonly source: ReplaySource,
    private preferences: Preferences,
  ) {
    const { serverCopy, queue } = source;
    this.user = serverCopy.user;
    this.personAliases = replayPersonAliases(source);
    this.syncStateIndex = new SyncStateIndex(queue);
    for (const record of serverCopy.partners.getRecords()) {
      this.partners.setRecord(record.id, record);
    }
    for (const record of serverCopy.sessions.getRecords()) this.setSession(record.id, record);
    this.replayRecords(queue.getRecordIds());
    this.observable = createObservable(this.buildSnapshot());
  }

  readonly getSnapshot = () => this.observable.getSnapshot();
  readonly subscribe = (listener: () => void) => this.observable.subscribe(listener);
  readonly getSession = (sessionId: string) =>
    this.activeRoundRobins.getRecord(sessionId) ?? this.endedSessions.getRecord(sessionId);
  readonly getPartner = (partnerId: string) => this.partners.getRecord(partnerId);

  /** Replays the records with `recordIds`, of any table, and publishes the changes together. */
  refreshRecords(recordIds: readonly string[]): void {
    this.replayRecords(recordIds);
    this.publishSnapshot();
  }

  setPreferences(preferences: Preferences): void {
    this.preferences = keepIfEqual(this.preferences, preferences);
    this.publishSnapshot();
  }

  private replayRecords(recordIds: readonly string[]): void {
    const changedPersonIds = new Set<string>();
    for (const id of recordIds) {
      if (this.refreshPartner(id)) changedPersonIds.add(id);
      this.setSession(id, replaySession(this.source, id));
    }
    if (changedPersonIds.size > 0 || recordIds.some((id) => this.isAliasId(id))) {
      this.personAliases = keepIfEqual(this.personAliases, replayPersonAliases(this.source));
    }

    const previousUser = this.user;
    this.user = keepIfEqual(previousUser, replayUser(this.source));
    if (this.user.displayName !== previousUser.displayName) changedPersonIds.add(this.user.id);

    if (changedPersonIds.size > 0) this.refreshSessionsWithPeople(changedPersonIds);
    this.syncStateIndex.refreshRecords(recordIds);
  }

  /** Returns whether the sessions and aliases that name the partner may have changed. */
  private refreshPartner(id: string): boolean {
    const previousPartner = this.partners.getRecord(id);
    this.partners.setRecord(id, replayPartner(this.source, id));
    // Queued writes shape a partner's session rows even while the partner shows as deleted.
    const wasQueued = this.queuedPartnerIds.delete(id);
    const isQueued = this.hasQueuedWrite(id, 'partners');
    if (isQueued) this.queuedPartnerIds.add(id);
    return wasQueued || isQueued || this.partners.getRecord(id) !== previousPartner;
  }

  private setSession(id: string, session: Session | undefined): void {
    this.activeRoundRobins.setRecord(id, isInProgress(session) ? session : undefined);
    this.endedSessions.setRecord(id, isInProgress(session) ? undefined : session);
  }

  private refreshSessionsWithPeople(personIds: ReadonlySet<string | null>): void {
    for (const sessions of [this.activeRoundRobins, this.endedSessions]) {
      for (const { id, players } of sessions.getRecords()) {
        if (
          players.some(({ partnerId, userId }) => personIds.has(partnerId) || personIds.has(userId))
        ) {
          this.setSession(id, replaySession(this.source, id));
        }
      }
    }
  }

  private isAliasId(id: string): boolean {
    return (
      this.personAliases.some((alias) => alias.id === id) ||
      this.source.serverCopy.personAliases.getRecord(id) !== undefined ||
      this.hasQueuedWrite(id, 'person_aliases')
    );
  }

  private hasQueuedWrite(id: string, table: DeletableTable): boolean {
    return this.source.queue.getRecordWrites(id).some(({ write }) => write.table === table);
  }

  private publishSnapshot(): void {
    const snapshot = this.buildSnapshot();
    if (!hasSameFields(snapshot, this.getSnapshot())) this.observable.publish(snapshot);
  }

  private buildSnapshot(): AccountSnapshot {
    const newestFirst = [...this.activeRoundRobins.getRecords()].sort(
      (left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt),
    );
    this.sortedActiveRoundRobins = keepIfEqual(this.sortedActiveRoundRobins, newestFirst);
    return {
      user: this.user,
      partners: this.partners.getRecords(),
      personAliases: this.personAliases,
      endedSessions: this.endedSessions.getRecords(),
      activeRoundRobins: this.sortedActiveRoundRobins,
      syncStates: this.syncStateIndex.syncStates,
      refusedWrites: this.syncStateIndex.refusedWrites,
      preferences: this.preferences,
    };
  }
}
