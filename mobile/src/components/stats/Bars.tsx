import type { SetRecord } from '@dinkbook/core';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** Sets won on the left, sets lost on the right. */
export function RecordBar({ sets }: { sets: SetRecord }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.record}>
      {sets.won > 0 && <View style={[styles.segment, styles.won, { flex: sets.won }]} />}
      {sets.lost > 0 && <View style={[styles.segment, styles.lost, { flex: sets.lost }]} />}
    </View>
  );
}

/** `fraction` is from 0 to 1. */
export function ShareBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.segment, styles.share, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  record: { flexDirection: 'row', gap: 3 },
  track: { borderRadius: radii.round, backgroundColor: colors.fill },
  segment: { height: 7, minWidth: 7, borderRadius: radii.round },
  won: { backgroundColor: colors.win },
  // The segments differ in lightness as well as hue, for players who confuse red and green.
  lost: { backgroundColor: colors.loss, opacity: 0.4 },
  share: { backgroundColor: colors.primary },
}));
