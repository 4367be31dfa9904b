import {
  getMonthIndex,
  MONTHS_PER_YEAR,
  type HistoryEntry,
  type HistoryMonth,
  type ZonedTime,
} from '@dinkbook/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatMonth } from '../../format/dates';
import { formatCount, formatRecord, joinDetails } from '../../format/text';
import { useNow } from '../../hooks/useNow';
import { SessionCard } from '../session/SessionCard';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { SectionHeader } from '../ui/Section';

type HistoryItem = HistoryMonth | HistoryEntry;

function isEntry(item: HistoryItem): item is HistoryEntry {
  return 'session' in item;
}

function getYear(monthIndex: number): number {
  return Math.floor(monthIndex / MONTHS_PER_YEAR);
}

function MonthHeading({ month, now }: { month: HistoryMonth; now: ZonedTime }) {
  const isThisYear = getYear(month.monthIndex) === getYear(getMonthIndex(now));
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={formatMonth(month.monthIndex, isThisYear ? 'MMMM' : 'MMMM YYYY')}
        detail={joinDetails(
          formatCount(month.sessionCount, 'session'),
          month.sets && formatRecord(month.sets),
        )}
      />
    </View>
  );
}

interface HistoryListProps {
  months: readonly HistoryMonth[];
  emptyState: ReactElement;
}

export function HistoryList({ months, emptyState }: HistoryListProps) {
  const now = useNow();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const refreshControl = useSyncRefreshControl();
  const items = useMemo(
    () => months.flatMap((month): HistoryItem[] => [month, ...month.entries]),
    [months],
  );
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (isEntry(item) ? item.session.id : String(item.monthIndex))}
      getItemType={(item) => (isEntry(item) ? 'entry' : 'month')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isEntry(item) ? (
            <SessionCard entry={item} now={now} />
          ) : (
            <MonthHeading month={item} now={now} />
          )}
        </View>
      )}
      // By default a new first item is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListEmptyComponent={<View style={styles.item}>{emptyState}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.gutter },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  heading: { paddingTop: spacing.tiny },
});
