import isDeepEqual from 'fast-deep-equal';

import type { ServiceAdapters } from '../../platform/adapters';
import type { AccountApi } from '../api/createAccountApi';
import { createObservable } from '../createObservable';
import { createTaskQueue } from '../createTaskQueue';
import { ApiError, NetworkError, StorageError } from '../errors';
import type { LocalStore } from '../store/openLocalStore';
import type { SyncController, SyncStatus } from '../types';
import { runSyncCycle } from './runSyncCycle';
import {
  getRequestTimeoutMs,
  getRetryDelayMs,
  LIVE_POLL_INTERVAL_MS,
  POLL_INTERVAL_MS,
  SYNC_START_DELAY_MS,
} from './timing';

const EXPECTED_ERROR_TYPES = [ApiError, NetworkError, StorageError];

/** Decides when a sync cycle runs, and runs one at a time. */
export class SyncEngine implements SyncController {
  private readonly status = createObservable<SyncStatus>({
    phase: 'idle',
    lastSyncedAtMs: null,
    hasCompletedFirstPull: false,
  });
  private readonly enqueueCycle = createTaskQueue();
  /** The cycle that has been requested and has not started. Further requests share it. */
  private nextCycle: Promise<boolean> | null = null;
  private cycleController: AbortController | null = null;
  private cancelStartTimeout: (() => void) | null = null;
  private cancelRepeatTimeout: (() => void) | null = null;
  private readonly livePollTokens = new Set<symbol>();
  private failureCount = 0;
  private retryAfterMs = 0;
  private isStopped = false;

  constructor(
    private readonly store: LocalStore,
    private readonly api: AccountApi,
    private readonly adapters: Pick<ServiceAdapters, 'clock' | 'connectivity' | 'appLifecycle'>,
  ) {}

  readonly getSnapshot = this.status.getSnapshot;
  readonly subscribe = this.status.subscribe;

  readonly syncNow = (): Promise<boolean> => {
    this.nextCycle ??= this.enqueueCycle(() => {
      this.nextCycle = null;
      return this.isStopped ? false : this.runCycle();
    });
    return this.nextCycle;
  };

  readonly startLivePolling = (): (() => void) => {
    const token = Symbol();
    this.livePollTokens.add(token);
    this.requestSync();
    return () => void this.livePollTokens.delete(token);
  };

  /** Syncs once the screen has painted, whatever the backoff. It does nothing offline. */
  readonly requestSync = (): void => {
    if (this.isStopped || !this.adapters.connectivity.isOnline()) return;
    this.cancelStartTimeout ??= this.adapters.clock.scheduleTimeout(() => {
      this.cancelStartTimeout = null;
      void this.syncNow();
    }, SYNC_START_DELAY_MS);
  };

  /** Abandons the running request, whose connection may be dead, and resets the backoff. */
  restart(): void {
    this.cancelPendingWork();
    this.failureCount = 0;
    this.updateStatus({ phase: this.getPhaseBetweenCycles() });
    this.requestSync();
  }

  /** Resolves once the running cycle has ended, after which the engine writes nothing. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.cancelPendingWork();
    return this.enqueueCycle(() => undefined);
  }

  /** Sets the timeout for the next poll or retry, according to the present conditions. */
  scheduleRepeat(): void {
    this.cancelRepeatTimeout?.();
    const delayMs = this.getRepeatDelayMs();
    if (delayMs === null) return;
    const { clock } = this.adapters;
    this.cancelRepeatTimeout = clock.scheduleTimeout(() => void this.syncNow(), delayMs);
  }

  private async runCycle(): Promise<boolean> {
    this.cancelPendingWork();
    this.cycleController = new AbortController();
    const { signal } = this.cycleController;
    // A routine poll keeps the phase, so that the status does not flicker.
    if (this.hasWritesToSync() || !this.store.serverCopy.hasCompletedFirstPull) {
      this.updateStatus({ phase: 'syncing' });
    }
    try {
      const timeout = getRequestTimeoutMs(this.failureCount);
      await runSyncCycle(this.store, this.api, { signal, timeout });
      this.recordSuccess();
      return true;
    } catch (error) {
      if (!signal.aborted) this.recordFailure(error);
      return false;
    }
  }

  private recordSuccess(): void {
    this.failureCount = 0;
    this.scheduleRepeat();
    const lastSyncedAtMs = this.adapters.clock.getNowMs();
    this.updateStatus({ phase: this.getPhaseBetweenCycles(), lastSyncedAtMs });
  }

  private recordFailure(error: unknown): void {
    if (!EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType)) {
      console.error('Sync failed with an unexpected error', error);
    }
    this.failureCount += 1;
    this.retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    this.scheduleRepeat();
    this.updateStatus({ phase: this.getPhaseBetweenCycles() });
  }

  private getRepeatDelayMs(): number | null {
    const { connectivity, appLifecycle } = this.adapters;
    if (this.isStopped || !connectivity.isOnline()) return null;
    if (this.failureCount > 0 && this.hasWritesToSync()) {
      return getRetryDelayMs(this.failureCount, this.retryAfterMs);
    }
    if (!appLifecycle.isInForeground()) return null;

    const pollIntervalMs = this.livePollTokens.size > 0 ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    if (this.failureCount === 0) return pollIntervalMs;
    // Without writes the backoff stops at the poll interval, so an open app catches up promptly.
    const retryDelayMs = getRetryDelayMs(this.failureCount, this.retryAfterMs);
    return Math.min(retryDelayMs, Math.max(pollIntervalMs, this.retryAfterMs));
  }

  private getPhaseBetweenCycles(): SyncStatus['phase'] {
    if (!this.adapters.connectivity.isOnline()) return 'offline';
    return this.failureCount > 0 ? 'retrying' : 'idle';
  }

  private hasWritesToSync(): boolean {
    return [...this.store.queue.getWrites()].some(({ lastError }) => lastError === null);
  }

  private cancelPendingWork(): void {
    this.cycleController?.abort();
    this.cancelRepeatTimeout?.();
    this.cancelStartTimeout?.();
    this.cancelStartTimeout = null;
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    const { hasCompletedFirstPull } = this.store.serverCopy;
    const nextStatus = { ...this.getSnapshot(), hasCompletedFirstPull, ...changes };
    if (!isDeepEqual(nextStatus, this.getSnapshot())) this.status.publish(nextStatus);
  }
}
