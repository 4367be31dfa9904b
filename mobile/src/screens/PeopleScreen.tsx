import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NamesakeNotice } from '../components/person/NamesakeNotice';
import { PeopleList } from '../components/stats/PeopleList';
import type { PersonMetric } from '../components/stats/PersonRow';
import { RangeChip } from '../components/stats/RangeChip';
import { RecordLeaders } from '../components/stats/RecordLeaders';
import { formatPeriod } from '../components/stats/statsText';
import { useRangeStats } from '../components/stats/useRangeStats';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { StackHeader } from '../components/ui/Header';
import { layout } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SearchField } from '../components/ui/TextField';
import { spacing } from '../constants/theme';
import type { ScreenProps } from '../navigation/routes';

const METRIC_OPTIONS: readonly { value: PersonMetric; label: string }[] = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'together', label: 'Together' },
  { value: 'against', label: 'Against' },
];

export function PeopleScreen({ route }: ScreenProps<'People'>) {
  const [range, setRange] = useState(route.params.range);
  const [metric, setMetric] = useState<PersonMetric>(route.params.recordKind ?? 'sessions');
  const [query, setQuery] = useState('');
  const { stats, namesakes } = useRangeStats(range);
  const isSearching = query.trim() !== '';

  const header = !isSearching && (
    <>
      <NamesakeNotice suggestions={namesakes} />
      <RecordLeaders people={stats.people} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={isSearching ? 'search' : 'people'}
      tone="win"
      title={range === 'all' ? 'Nobody found' : `Nobody found in the last ${formatPeriod(range)}`}
      message={isSearching ? 'Check the spelling.' : 'Pick who you played with when you log.'}
    >
      {range !== 'all' && (
        <Button label="Show all time" variant="secondary" onPress={() => setRange('all')} />
      )}
    </EmptyState>
  );

  return (
    <Screen header={<StackHeader title="People" />}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={layout.fill}>
            <SearchField label="Search people" value={query} onChangeText={setQuery} />
          </View>
          <RangeChip range={range} onChange={setRange} />
        </View>
        <SegmentedControl
          label="Sort by"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
      </View>
      <PeopleList
        people={stats.people}
        metric={metric}
        query={query}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.medium,
  },
  searchRow: { ...layout.row, gap: spacing.small },
});
