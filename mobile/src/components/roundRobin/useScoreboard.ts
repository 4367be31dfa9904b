import type { RoundRobinSession } from '@dinkbook/core';
import { useMemo } from 'react';

import { createScoreboard, type Scoreboard } from '../../format/roundRobin';
import { usePlayHistory } from '../../hooks/usePlayHistory';

export function useScoreboard(session: RoundRobinSession): Scoreboard {
  const { directory } = usePlayHistory();
  return useMemo(() => createScoreboard(session, directory), [session, directory]);
}
