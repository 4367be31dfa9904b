import type { RecentSet } from '@dinkbook/core';
import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';

function SetTile({ set: { ownScore, opposingScore } }: { set: RecentSet }) {
  const isWon = ownScore > opposingScore;
  const { foreground, background } = tones[isWon ? 'win' : 'loss'];
  return (
    <View
      accessible
      role="group"
      aria-label={`${isWon ? 'Won' : 'Lost'} ${ownScore} to ${opposingScore}`}
      style={[styles.tile, { backgroundColor: useColors()[background] }]}
    >
      <AppText variant="heading" color={foreground} isDense>
        {isWon ? 'W' : 'L'}
      </AppText>
      <AppText variant="caption" color={foreground} numberOfLines={1} adjustsFontSizeToFit isDense>
        {`${ownScore}–${opposingScore}`}
      </AppText>
    </View>
  );
}

export function RecentSets({ sets }: { sets: readonly RecentSet[] }) {
  if (sets.length === 0) return null;
  const hasSeveral = sets.length > 1;
  return (
    <Section
      title={hasSeveral ? `Last ${sets.length} sets` : 'Last set'}
      detail={hasSeveral ? 'Newest first' : undefined}
    >
      <View style={styles.row}>
        {sets.map((set) => (
          <SetTile key={set.matchId} set={set} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    maxWidth: '20%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.field,
  },
});
