import { rankOpponents, type StatsRange } from '@dinkbook/core';
import { useDeferredValue } from 'react';

import { formatCount } from '../../format/text';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyRangeState } from './EmptyRangeState';
import { RankingCard } from './RankingCard';
import { RecordLeaders } from './RecordLeaders';
import { SummaryCard } from './SummaryCard';
import { TrendCard } from './TrendCard';
import { useRangeStats } from './useRangeStats';

export function RangeOverview({ range, onShowAll }: { range: StatsRange; onShowAll: () => void }) {
  const navigation = useAppNavigation();
  const { stats, namesakes } = useRangeStats(range);
  // The chart is the slowest part and is below the fold, so the figures are painted first.
  const trend = useDeferredValue(stats.trend);
  if (stats.sessionCount === 0) return <EmptyRangeState range={range} onShowAll={onShowAll} />;

  const openPeople = () => navigation.navigate('People', { range });
  return (
    <>
      <SummaryCard stats={stats} range={range} />
      <RankingCard
        title="Top partners"
        people={stats.people}
        metric="sessions"
        emptyMessage="Pick who you played with when you log a session."
        onSeeAll={openPeople}
      >
        {namesakes.length > 0 && (
          <Button
            label={`Review ${formatCount(namesakes.length, 'matching name')}`}
            variant="secondary"
            isCompact
            onPress={openPeople}
          />
        )}
      </RankingCard>
      <RecordLeaders people={stats.people} />
      <TrendCard trend={trend} />
      <RankingCard
        title="Top opponents"
        people={rankOpponents(stats.people)}
        metric="against"
        emptyMessage="Score a round robin, or mark who you played against when you log sets."
        onSeeAll={() => navigation.navigate('People', { range, recordKind: 'against' })}
      />
    </>
  );
}
