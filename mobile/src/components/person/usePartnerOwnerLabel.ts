import { findPartnerOrigin, type Person } from '@dinkbook/core';
import { useMemo } from 'react';

import { usePlayHistory } from '../../hooks/usePlayHistory';

/** Returns "Dana’s partner" for someone known only as another player's unlinked partner. */
export function usePartnerOwnerLabel({ key, userId, ownPartnerId }: Person): string | null {
  const history = usePlayHistory();
  return useMemo(() => {
    const origin = userId || ownPartnerId ? null : findPartnerOrigin(history, key);
    return origin && `${origin.owner.name}’s partner`;
  }, [history, key, userId, ownPartnerId]);
}
