import type { StatsRange } from '@dinkbook/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoSessionsState } from '../components/session/NoSessionsState';
import { RangeOverview } from '../components/stats/RangeOverview';
import { RANGE_OPTIONS } from '../components/stats/statsText';
import { useSyncRefreshControl } from '../components/sync/useSyncRefreshControl';
import { TabHeader } from '../components/ui/Header';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { spacing } from '../constants/theme';
import { useFocusedPlayHistory } from '../hooks/usePlayHistory';

export function StatsScreen() {
  const hasSessions = useFocusedPlayHistory().entries.length > 0;
  const refreshControl = useSyncRefreshControl();
  const [range, setRange] = useState<StatsRange>('1year');
  return (
    <Screen header={<TabHeader title="Stats" />}>
      {hasSessions && (
        <View style={styles.rangeBar}>
          <SegmentedControl
            label="Range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={setRange}
          />
        </View>
      )}
      <ScrollBody refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {hasSessions ? (
          <RangeOverview range={range} onShowAll={() => setRange('all')} />
        ) : (
          <NoSessionsState
            icon="stats-chart"
            tone="win"
            message="Play once to see who you play with, who you win with and how your game is going."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rangeBar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  content: { gap: spacing.medium },
});
