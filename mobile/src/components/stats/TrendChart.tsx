import { countSets, type MonthTotals } from '@dinkbook/core';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '../../constants/theme';
import { formatMonth } from '../../format/dates';
import { formatCount, formatRecord, joinDetails } from '../../format/text';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { MonthAxis } from './MonthAxis';
import { SCALE_WIDTH } from './PlotFrame';
import { formatWinPercentage } from './statsText';
import { TrendPlots } from './TrendPlots';

function LegendItem({ icon, color, label }: { icon: IconName; color: ColorName; label: string }) {
  return (
    <View style={useStyles().legendItem}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="help" color="muted">
        {label}
      </AppText>
    </View>
  );
}

interface MonthButtonProps {
  icon: IconName;
  label: string;
  /** Undefined at the end of the chart, which disables the button. */
  month: MonthTotals | undefined;
  onSelect: (monthIndex: number) => void;
}

function MonthButton({ icon, label, month, onSelect }: MonthButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={!month}
      onPress={() => month && onSelect(month.monthIndex)}
      style={useStyles().monthButton}
    >
      <Icon name={icon} color={month ? 'primary' : 'line'} />
    </Touchable>
  );
}

function MonthSummary({ month: { monthIndex, sessionCount, sets } }: { month: MonthTotals }) {
  const setsText =
    countSets(sets) > 0 ? joinDetails(formatRecord(sets), formatWinPercentage(sets)) : 'no sets';
  return (
    <View accessible aria-live="polite" style={layout.fill}>
      <AppText variant="label" align="center">
        {formatMonth(monthIndex, 'MMMM YYYY')}
      </AppText>
      <AppText variant="help" color="muted" align="center">
        {sessionCount > 0
          ? joinDetails(formatCount(sessionCount, 'session'), setsText)
          : 'No sessions'}
      </AppText>
    </View>
  );
}

/** Fits every month into the width. The exact figures of the selected month appear beneath. */
export function TrendChart({ months }: { months: readonly MonthTotals[] }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedMonthIndex, setSelectedMonthIndex] = useState<number | null>(null);
  const selectedMonth =
    months.find((month) => month.monthIndex === selectedMonthIndex) ??
    months.findLast((month) => month.sessionCount > 0) ??
    months.at(-1);
  if (!selectedMonth) return null;

  const selectedColumn = months.indexOf(selectedMonth);
  const columnWidth = Math.max(width - SCALE_WIDTH, 0) / months.length;
  const selectionWidth = Math.min(columnWidth, sizes.control);
  const selectionLeft = (selectedColumn + 0.5) * columnWidth - selectionWidth / 2;
  const hasSets = months.some((month) => countSets(month.sets) > 0);
  return (
    <>
      <View aria-hidden style={styles.legend}>
        {hasSets && <LegendItem icon="analytics" color="win" label="Sets won" />}
        <LegendItem icon="stats-chart" color="primary" label="Sessions" />
      </View>
      <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View>
          {months.length > 1 && (
            <View style={[styles.selection, { left: selectionLeft, width: selectionWidth }]} />
          )}
          <TrendPlots months={months} columnWidth={columnWidth} hasSets={hasSets} />
        </View>
        <MonthAxis months={months} columnWidth={columnWidth} />
        <View style={styles.columns}>
          {months.map(({ monthIndex }) => (
            <Pressable
              key={monthIndex}
              tabIndex={-1}
              onPress={() => setSelectedMonthIndex(monthIndex)}
              style={layout.fill}
            />
          ))}
        </View>
      </View>
      <View style={styles.summary}>
        <MonthButton
          icon="chevron-back"
          label="Previous month"
          month={months[selectedColumn - 1]}
          onSelect={setSelectedMonthIndex}
        />
        <MonthSummary month={selectedMonth} />
        <MonthButton
          icon="chevron-forward"
          label="Next month"
          month={months[selectedColumn + 1]}
          onSelect={setSelectedMonthIndex}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { ...layout.wrap, columnGap: spacing.gutter },
  legendItem: { ...layout.row, gap: 6 },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
    backgroundColor: colors.primaryTint,
  },
  columns: { position: 'absolute', inset: 0, marginRight: SCALE_WIDTH, flexDirection: 'row' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  monthButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
