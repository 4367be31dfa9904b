import type { Observable } from './types';

export interface WritableObservable<Snapshot> extends Observable<Snapshot> {
  /** Notifies the listeners, unless `snapshot` is the current one. */
  publish: (snapshot: Snapshot) => void;
}

export function createObservable<Snapshot>(
  initialSnapshot: Snapshot,
): WritableObservable<Snapshot> {
  const listeners = new Set<() => void>();
  let currentSnapshot = initialSnapshot;
  return {
    getSnapshot: () => currentSnapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    publish(snapshot) {
      if (snapshot === currentSnapshot) return;
      currentSnapshot = snapshot;
      for (const listener of [...listeners]) listener();
    },
  };
}
