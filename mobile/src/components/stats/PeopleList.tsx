import {
  hasRankedRecord,
  MIN_RANKED_SET_COUNT,
  sortByRecord,
  type PersonTotals,
} from '@dinkbook/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { filterByName } from '../../format/search';
import { formatCount } from '../../format/text';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { SectionHeader } from '../ui/Section';
import { PersonRow, type PersonMetric } from './PersonRow';

const ORDER_DESCRIPTIONS: Record<PersonMetric, string> = {
  sessions: 'Most sessions first',
  together: `Best first, from ${MIN_RANKED_SET_COUNT} sets`,
  against: `Toughest first, from ${MIN_RANKED_SET_COUNT} sets`,
};

interface RankedPerson {
  totals: PersonTotals;
  /** Null for a record with too few sets. */
  rank: number | null;
}

function rankPeople(people: readonly PersonTotals[], metric: PersonMetric): RankedPerson[] {
  const sortedPeople = metric === 'sessions' ? people : sortByRecord(people, metric);
  return sortedPeople.map((totals, index) => ({
    totals,
    rank: metric === 'sessions' || hasRankedRecord(totals, metric) ? index + 1 : null,
  }));
}

interface PeopleListProps {
  /** Most sessions first. */
  people: readonly PersonTotals[];
  metric: PersonMetric;
  query: string;
  header: ReactNode;
  emptyState: ReactElement;
}

export function PeopleList({ people, metric, query, header, emptyState }: PeopleListProps) {
  const rankedPeople = useMemo(() => rankPeople(people, metric), [people, metric]);
  const rows = filterByName(rankedPeople, query, ({ totals }) => totals.person.name);
  const maxSessionCount = people[0]?.sessionCount ?? 0;
  const listRef = useRef<FlashListRef<RankedPerson>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [metric, query]);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ totals }) => totals.person.key}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <Card style={styles.card}>
            <PersonRow
              {...item}
              metric={metric}
              maxSessionCount={maxSessionCount}
              style={styles.row}
            />
          </Card>
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.item, layout.stack]}>
          {header}
          {rows.length > 0 && (
            <SectionHeader
              title={formatCount(rows.length, 'person', 'people')}
              detail={ORDER_DESCRIPTIONS[metric]}
            />
          )}
        </View>
      }
      ListEmptyComponent={emptyState}
      // By default the list follows its first row when a search or a merge reorders the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.gutter },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  card: { padding: 0 },
  row: { padding: spacing.medium },
});
