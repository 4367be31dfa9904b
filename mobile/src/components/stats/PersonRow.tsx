import { countSets, type PersonTotals, type RecordKind } from '@dinkbook/core';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount, formatRecord, joinDetails } from '../../format/text';
import { useAppNavigation } from '../../navigation/routes';
import { usePartnerOwnerLabel } from '../person/usePartnerOwnerLabel';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { RankBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { RecordBar, ShareBar } from './Bars';
import { formatWinPercentage } from './statsText';

export type PersonMetric = 'sessions' | RecordKind;

interface PersonRowProps {
  totals: PersonTotals;
  rank: number | null;
  metric: PersonMetric;
  /** The session count at which the bar is full. */
  maxSessionCount: number;
  style?: ViewStyle;
}

export function PersonRow({ totals, rank, metric, maxSessionCount, style }: PersonRowProps) {
  const navigation = useAppNavigation();
  const { person, sessionCount } = totals;
  const ownerLabel = usePartnerOwnerLabel(person);
  const sets = metric === 'sessions' ? null : totals[metric];
  const countText = sets
    ? formatCount(countSets(sets), 'set')
    : formatCount(sessionCount, 'session');
  return (
    <Touchable
      onPress={() => navigation.navigate('Person', { personKey: person.key })}
      style={[styles.row, style]}
    >
      <RankBadge rank={rank} />
      <Avatar person={person} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {person.name}
          </AppText>
          <AppText variant="help" color="muted">
            {countText}
          </AppText>
        </View>
        {ownerLabel !== null && (
          <AppText variant="help" color="muted" numberOfLines={1} style={styles.owner}>
            {ownerLabel}
          </AppText>
        )}
        {!sets && <ShareBar fraction={sessionCount / maxSessionCount} />}
        {sets && countSets(sets) > 0 && (
          <>
            <RecordBar sets={sets} />
            <AppText variant="help" color="muted">
              {joinDetails(formatRecord(sets), `you won ${formatWinPercentage(sets)}`)}
            </AppText>
          </>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 10, minHeight: 48 },
  body: { ...layout.fill, gap: spacing.tiny },
  // A long name moves the count to a line of its own instead of being cut to a few letters.
  line: { ...layout.wrap, rowGap: 0, justifyContent: 'space-between' },
  name: { maxWidth: '100%' },
  owner: { marginTop: -spacing.tiny },
});
