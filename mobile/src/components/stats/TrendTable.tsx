import type { MonthTotals } from '@dinkbook/core';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatMonth } from '../../format/dates';
import { formatCount, formatRecord, joinDetails } from '../../format/text';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { formatSpokenRecord, formatWinPercentage } from './statsText';

const COLUMNS = [
  {
    title: 'Month',
    flex: 4.5,
    align: 'left',
    formatCell: (month: MonthTotals) => formatMonth(month.monthIndex, 'MMM YYYY'),
  },
  {
    title: 'Sessions',
    flex: 3.5,
    align: 'right',
    formatCell: (month: MonthTotals) => String(month.sessionCount),
  },
  {
    title: 'W–L',
    flex: 3.5,
    align: 'right',
    formatCell: (month: MonthTotals) => formatRecord(month.sets),
  },
  {
    title: 'Won',
    flex: 3,
    align: 'right',
    formatCell: (month: MonthTotals) => formatWinPercentage(month.sets),
  },
] as const;

function formatSpokenMonth({ monthIndex, sessionCount, sets }: MonthTotals): string {
  return joinDetails(
    formatMonth(monthIndex, 'MMMM YYYY'),
    formatCount(sessionCount, 'session'),
    formatSpokenRecord(sets),
  );
}

/** The chart's text equivalent, newest month first. */
export function TrendTable({ months }: { months: readonly MonthTotals[] }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {COLUMNS.map(({ title, flex, align }) => (
          <AppText
            key={title}
            variant="caption"
            color="muted"
            align={align}
            numberOfLines={1}
            isDense
            style={{ flex }}
          >
            {title}
          </AppText>
        ))}
      </View>
      {[...months].reverse().map((month) => (
        <View
          key={month.monthIndex}
          accessible
          role="group"
          aria-label={formatSpokenMonth(month)}
          style={[styles.row, styles.divided]}
        >
          {COLUMNS.map(({ title, flex, align, formatCell }) => (
            <AppText
              key={title}
              variant="label"
              color={month.sessionCount > 0 ? 'text' : 'muted'}
              align={align}
              isDense
              style={{ flex }}
            >
              {formatCell(month)}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.small },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
