import { computeRangeStats, listNamesakes, type StatsRange } from '@dinkbook/core';
import { useMemo } from 'react';

import { useNow } from '../../hooks/useNow';
import { useFocusedPlayHistory } from '../../hooks/usePlayHistory';

export function useRangeStats(range: StatsRange) {
  const history = useFocusedPlayHistory();
  const now = useNow();
  return useMemo(() => {
    const stats = computeRangeStats(history, range, now);
    return { stats, namesakes: listNamesakes(history, stats.people) };
  }, [history, range, now]);
}
