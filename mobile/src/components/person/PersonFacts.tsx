import type { PersonStats } from '@dinkbook/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatFullDate } from '../../format/dates';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/Card';
import { layout } from '../ui/layout';

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="muted">{label}</AppText>
      <AppText variant="label" numberOfLines={2} style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}

export function PersonFacts({ stats }: { stats: PersonStats }) {
  return (
    <CardList>
      {stats.usualCourt && <FactRow label="Usual court" value={stats.usualCourt.name} />}
      <FactRow label="First played" value={formatFullDate(stats.firstPlayed)} />
      <FactRow label="Last played" value={formatFullDate(stats.lastPlayed)} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.wrap,
    rowGap: 0,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
