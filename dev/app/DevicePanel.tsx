import { MINUTE_MS } from '@dinkbook/core';
import { useEffect, useState } from 'react';

import { readDeviceState, updateDeviceState, type DeviceState } from './deviceState';

const PERMISSIONS = [
  { field: 'isLocationDenied', label: 'Deny location' },
  { field: 'isHealthDenied', label: 'Deny Apple Health' },
] as const;

/** Stands in for a phone's Settings and Health apps. It opens in a tab beside the app. */
export function DevicePanel() {
  const [state, setState] = useState(readDeviceState);

  useEffect(() => {
    const refreshState = () => setState(readDeviceState());
    window.addEventListener('storage', refreshState);
    return () => window.removeEventListener('storage', refreshState);
  }, []);

  function applyChanges(changes: Partial<DeviceState>) {
    updateDeviceState(changes);
    setState(readDeviceState());
  }

  return (
    <main className="system-ui">
      <h1>Simulated phone</h1>
      <h2>Permissions</h2>
      {PERMISSIONS.map(({ field, label }) => (
        <label key={field}>
          <input
            type="checkbox"
            checked={state[field]}
            onChange={({ target }) => applyChanges({ [field]: target.checked })}
          />
          {label}
        </label>
      ))}
      <h2>Health workouts</h2>
      {state.workouts.length === 0 && (
        <p>None yet. Switch on “Save to Apple Health” in Profile, then log a session.</p>
      )}
      <ul>
        {state.workouts.map(({ id, type, startMs, endMs }) => (
          <li key={id}>
            {type}, {(endMs - startMs) / MINUTE_MS} min, {new Date(startMs).toLocaleString()}
          </li>
        ))}
      </ul>
    </main>
  );
}
