import { getWinPercentage, type MonthTotals } from '@dinkbook/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { PlotFrame } from './PlotFrame';

const LINE_PLOT_HEIGHT = 104;
const BAR_PLOT_HEIGHT = 52;
const MAX_BAR_WIDTH = 32;
const MIN_POINT_RADIUS = 1.5;
const MAX_POINT_RADIUS = 4;
const PERCENTAGE_LABEL_WIDTH = 38;
const DIGIT_WIDTH = 10;

// Both plots share one month axis and one style of scale, so the library draws only the series.
const SERIES_ONLY_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
};

interface PlotProps {
  months: readonly MonthTotals[];
  columnWidth: number;
}

function WinPercentagePlot({ months, columnWidth }: PlotProps) {
  const { win } = useColors();
  const percentages = months.map(({ sets }) => getWinPercentage(sets));
  return (
    <PlotFrame
      height={LINE_PLOT_HEIGHT}
      color="win"
      values={percentages}
      ticks={[100, 50, 0]}
      unit="%"
      columnWidth={columnWidth}
      valueWidth={PERCENTAGE_LABEL_WIDTH}
    >
      <LineChart
        {...SERIES_ONLY_PROPS}
        data={percentages.map((percentage) => ({ value: percentage ?? undefined }))}
        interpolateMissingValues={false}
        maxValue={100}
        width={months.length * columnWidth}
        height={LINE_PLOT_HEIGHT}
        initialSpacing={columnWidth / 2}
        spacing={columnWidth}
        thickness={2}
        color={win}
        dataPointsColor={win}
        dataPointsRadius={Math.min(Math.max(columnWidth / 5, MIN_POINT_RADIUS), MAX_POINT_RADIUS)}
      />
    </PlotFrame>
  );
}

function SessionPlot({ months, columnWidth }: PlotProps) {
  const { primary } = useColors();
  const maxSessionCount = Math.max(1, ...months.map((month) => month.sessionCount));
  const barWidth = Math.min((columnWidth * 2) / 3, MAX_BAR_WIDTH);
  return (
    <PlotFrame
      height={BAR_PLOT_HEIGHT}
      color="primary"
      values={months.map(({ sessionCount }) => (sessionCount > 0 ? sessionCount : null))}
      ticks={[maxSessionCount, 0]}
      columnWidth={columnWidth}
      valueWidth={String(maxSessionCount).length * DIGIT_WIDTH}
    >
      {/* BarChart pads two nested views by `initialSpacing`, so a margin centres the bars instead. */}
      <View style={{ marginLeft: (columnWidth - barWidth) / 2 }}>
        <BarChart
          {...SERIES_ONLY_PROPS}
          data={months.map(({ sessionCount }) => ({ value: sessionCount }))}
          maxValue={maxSessionCount}
          width={months.length * columnWidth}
          height={BAR_PLOT_HEIGHT}
          initialSpacing={0}
          spacing={columnWidth - barWidth}
          barWidth={barWidth}
          barBorderTopLeftRadius={barWidth / 4}
          barBorderTopRightRadius={barWidth / 4}
          frontColor={primary}
          disablePress
        />
      </View>
    </PlotFrame>
  );
}

export const TrendPlots = memo(function TrendPlots({
  hasSets,
  ...plotProps
}: PlotProps & { hasSets: boolean }) {
  return (
    <View style={styles.plots}>
      {hasSets && <WinPercentagePlot {...plotProps} />}
      <SessionPlot {...plotProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  plots: { gap: 28, paddingTop: spacing.large, pointerEvents: 'none' },
});
