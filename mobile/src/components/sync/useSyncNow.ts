import { useState } from 'react';

import { useAccount } from '../../context/appContexts';
import { showToast } from '../ui/toast';

export function useSyncNow() {
  const { sync } = useAccount();
  const [isSyncing, setIsSyncing] = useState(false);

  function syncNow() {
    setIsSyncing(true);
    void sync.syncNow().then((hasSynced) => {
      setIsSyncing(false);
      if (!hasSynced)
        showToast('Couldn’t sync. Everything is safe on this phone.', { isError: true });
    });
  }

  return { syncNow, isSyncing };
}
