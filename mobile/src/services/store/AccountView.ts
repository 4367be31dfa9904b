import type { Partner, PersonAlias, RoundRobinSession, Session, User } from '@dinkbook/core';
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
    const queuedIds = queue.getRecordIds();
    this.user = replayUser(source);
    this.personAliases = replayPersonAliases(source);
    for (const id of serverCopy.partners.getRecordIds().concat(queuedIds)) this.refreshPartner(id);
    for (const id of serverCopy.sessions.getRecordIds().concat(queuedIds)) this.refreshSession(id);
    this.syncStateIndex = new SyncStateIndex(queue);
    this.syncStateIndex.refreshRecords(queuedIds);
    this.observable = createObservable(this.buildSnapshot());
  }

  readonly getSnapshot = () => this.observable.getSnapshot();
  readonly subscribe = (listener: () => void) => this.observable.subscribe(listener);
  readonly getSession = (sessionId: string) =>
    this.activeRoundRobins.getRecord(sessionId) ?? this.endedSessions.getRecord(sessionId);
  readonly getPartner = (partnerId: string) => this.partners.getRecord(partnerId);

  /** Replays the records with `recordIds`, of any table, and publishes the changes at once. */
  refreshRecords(recordIds: readonly string[]): void {
    const changedPersonIds = new Set(recordIds.filter((id) => this.refreshPartner(id)));
    if (changedPersonIds.size > 0 || recordIds.some((id) => this.isAliasId(id))) {
      this.personAliases = keepIfEqual(this.personAliases, replayPersonAliases(this.source));
    }

    const previousUser = this.user;
    this.user = keepIfEqual(previousUser, replayUser(this.source));
    if (this.user.displayName !== previousUser.displayName) changedPersonIds.add(this.user.id);

    for (const id of recordIds) this.refreshSession(id);
    if (changedPersonIds.size > 0) this.refreshSessionsWithPeople(changedPersonIds);
    this.syncStateIndex.refreshRecords(recordIds);
    this.publishSnapshot();
  }

  setPreferences(preferences: Preferences): void {
    this.preferences = keepIfEqual(this.preferences, preferences);
    this.publishSnapshot();
  }

  /** Returns whether the partner changed. */
  private refreshPartner(id: string): boolean {
    const previousPartner = this.partners.getRecord(id);
    this.partners.setRecord(id, replayPartner(this.source, id));
    return this.partners.getRecord(id) !== previousPartner;
  }

  private refreshSession(id: string): void {
    const session = replaySession(this.source, id);
    this.activeRoundRobins.setRecord(id, isInProgress(session) ? session : undefined);
    this.endedSessions.setRecord(id, isInProgress(session) ? undefined : session);
  }

  private refreshSessionsWithPeople(personIds: ReadonlySet<string | null>): void {
    for (const sessions of [this.activeRoundRobins, this.endedSessions]) {
      for (const { id, players } of sessions.getRecords()) {
        if (players.some((player) => personIds.has(player.partnerId ?? player.userId))) {
          this.refreshSession(id);
        }
      }
    }
  }

  private isAliasId(id: string): boolean {
    const { serverCopy, queue } = this.source;
    return (
      this.personAliases.some((alias) => alias.id === id) ||
      serverCopy.personAliases.getRecord(id) !== undefined ||
      queue.getRecordWrites(id).some(({ write }) => write.table === 'person_aliases')
    );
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
