import type { ServiceAdapters } from '../../platform/adapters';
import { createTaskQueue } from '../createTaskQueue';
import { getRetryDelayMs } from '../sync/timing';
import type { Account } from '../types';
import { createWorkoutReconciler } from './createWorkoutReconciler';
import { watchSessionChanges } from './watchSessionChanges';

/**
 * Keeps Apple Health in sync with the account's sessions. It only observes the store, so a Health
 * failure cannot block a save. Returns the function that stops it.
 */
export function startHealthSync(account: Account, adapters: ServiceAdapters): () => void {
  const { health, storage, clock, appLifecycle } = adapters;
  if (!health) return () => {};

  const reconciler = createWorkoutReconciler(account, health, storage);
  const enqueueTask = createTaskQueue();
  let hasCompletedFirstPull = account.sync.getSnapshot().hasCompletedFirstPull;
  let failureCount = 0;
  let cancelRetry: (() => void) | undefined;

  async function runPass() {
    cancelRetry?.();
    const hasSucceeded = await reconciler.reconcileChanges();
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (hasSucceeded) return;
    cancelRetry = clock.scheduleTimeout(requestPass, getRetryDelayMs(failureCount, 0));
  }

  function requestPass() {
    void enqueueTask(runPass);
  }

  const unsubscribers = [
    watchSessionChanges(account.store, clock, (changes) => {
      changes.forEach(reconciler.addChange);
      requestPass();
    }),
    account.sync.subscribe(() => {
      if (account.sync.getSnapshot().hasCompletedFirstPull === hasCompletedFirstPull) return;
      hasCompletedFirstPull = !hasCompletedFirstPull;
      requestPass();
    }),
    // The permission may have been granted in Settings, and a locked phone refuses queries.
    appLifecycle.subscribe(() => {
      if (appLifecycle.isInForeground()) requestPass();
    }),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelRetry?.();
    reconciler.stop();
  };
}
