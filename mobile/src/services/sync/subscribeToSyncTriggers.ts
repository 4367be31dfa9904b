import type { ServiceAdapters } from '../../platform/adapters';
import { ignoreError } from '../errors';
import type { SyncEngine } from './SyncEngine';

/** Returns a listener that calls `onChange` only when the result of `getValue` has changed. */
function createChangeListener(getValue: () => boolean, onChange: (value: boolean) => void) {
  let lastValue = getValue();
  return () => {
    if (getValue() === lastValue) return;
    lastValue = !lastValue;
    onChange(lastValue);
  };
}

/** Connects `engine` to the device's events. Returns the function that disconnects it. */
export function subscribeToSyncTriggers(
  engine: SyncEngine,
  { connectivity, appLifecycle, notifier }: ServiceAdapters,
): () => void {
  const unsubscribeFunctions = [
    connectivity.subscribe(createChangeListener(connectivity.isOnline, () => engine.restart())),
    appLifecycle.subscribe(
      createChangeListener(appLifecycle.isInForeground, (isInForeground) =>
        isInForeground ? engine.restart() : engine.scheduleRepeat(),
      ),
    ),
    notifier?.onMessage(engine.requestSync),
  ];
  // Polling delivers the same changes when registration fails.
  notifier?.register().catch(ignoreError);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
}
