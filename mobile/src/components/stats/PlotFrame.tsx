import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { spacing, typography, type ColorName } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

export const SCALE_WIDTH = 40;

const LABEL_HEIGHT = typography.caption.lineHeight;

interface PlotFrameProps extends PropsWithChildren {
  height: number;
  color: ColorName;
  /** One for each month. Null is a month with nothing to show. */
  values: readonly (number | null)[];
  /** Evenly spaced, from the maximum down to 0. */
  ticks: readonly [number, ...number[]];
  unit?: string;
  /** 0 until the chart has been measured. */
  columnWidth: number;
  /** The values are left out when a column is narrower than this. */
  valueWidth: number;
}

/** Draws the scale behind a series and the values above it, in the app's own type. */
export function PlotFrame({
  height,
  color,
  values,
  ticks,
  unit = '',
  columnWidth,
  valueWidth,
  children,
}: PlotFrameProps) {
  const styles = useStyles();
  return (
    <View style={{ height }}>
      <View style={styles.scale}>
        {ticks.map((tick) => (
          <View key={tick} style={styles.tick}>
            <View style={styles.rule} />
            <AppText
              variant="caption"
              color="muted"
              align="right"
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {`${tick}${unit}`}
            </AppText>
          </View>
        ))}
      </View>
      {columnWidth > 0 && <View style={styles.series}>{children}</View>}
      {columnWidth >= valueWidth && (
        <View style={styles.values}>
          {values.map((value, index) => (
            <AppText
              key={index}
              variant="caption"
              color={color}
              align="center"
              allowFontScaling={false}
              style={[styles.value, { bottom: ((value ?? 0) / ticks[0]) * height + spacing.tiny }]}
            >
              {value !== null && `${value}${unit}`}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: {
    position: 'absolute',
    inset: 0,
    marginVertical: -LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  tick: { flexDirection: 'row', alignItems: 'center' },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  tickLabel: { width: SCALE_WIDTH },
  series: { position: 'absolute', top: 0, left: 0, right: 0 },
  values: {
    position: 'absolute',
    inset: 0,
    marginRight: SCALE_WIDTH,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  value: { flex: 1 },
}));
