import { MONTHS_PER_YEAR, type MonthTotals } from '@dinkbook/core';
import { StyleSheet, View } from 'react-native';

import { formatMonth } from '../../format/dates';
import { AppText } from '../ui/AppText';

const LABEL_WIDTH = 48;
const MIN_LABEL_SPACING = 34;
const LABEL_INTERVALS_IN_MONTHS = [1, 2, 3, 6, 12, 24];

interface MonthAxisProps {
  months: readonly MonthTotals[];
  columnWidth: number;
}

/** Labels as many months as fit. January shows its year once labels have to be skipped. */
export function MonthAxis({ months, columnWidth }: MonthAxisProps) {
  const interval =
    LABEL_INTERVALS_IN_MONTHS.find((monthCount) => monthCount * columnWidth >= MIN_LABEL_SPACING) ??
    months.length;
  return (
    <View style={styles.axis}>
      {months.map(({ monthIndex }, index) => {
        if (monthIndex % interval !== 0) return null;
        const showsYear = interval > 1 && monthIndex % MONTHS_PER_YEAR === 0;
        const left = (index + 0.5) * columnWidth - LABEL_WIDTH / 2;
        return (
          <AppText
            key={monthIndex}
            variant="caption"
            color={showsYear ? 'text' : 'muted'}
            align="center"
            allowFontScaling={false}
            style={[styles.label, { left }]}
          >
            {formatMonth(monthIndex, showsYear ? 'YYYY' : 'MMM')}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
