import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/appContexts';
import type { PositionResult } from '../../platform/location';

type NearMeState = PositionResult | { status: 'off' | 'locating' };

export interface NearMe {
  state: NearMeState;
  toggleNearMe: () => void;
}

/** The permission prompt appears only once the user switches "Near me" on. */
export function useNearMe(): NearMe {
  const { location, appLifecycle } = useAdapters();
  const [state, setState] = useState<NearMeState>({ status: 'off' });

  useEffect(() => {
    async function refreshPermission() {
      const permission = await location.getPermission();
      setState((current) => {
        if (permission === 'denied') return { status: 'denied' };
        // Android is still promptable after a first denial, which must not undo that denial.
        return permission === 'granted' && current.status === 'denied'
          ? { status: 'off' }
          : current;
      });
    }
    void refreshPermission();
    // The user can change the permission in the system settings while the app is in the background.
    return appLifecycle.subscribe(() => void refreshPermission());
  }, [appLifecycle, location]);

  function toggleNearMe() {
    if (state.status === 'found') {
      setState({ status: 'off' });
    } else if (state.status !== 'locating') {
      setState({ status: 'locating' });
      void location.requestPosition().then(setState);
    }
  }

  return { state, toggleNearMe };
}
