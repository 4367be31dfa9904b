import type { HistoryEntry, ZonedTime } from '@dinkbook/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../context/appContexts';
import { formatSessionKind, formatSessionTime, formatSessionTitle } from '../../format/sessions';
import { formatList, formatRecord } from '../../format/text';
import { useAccountSelector } from '../../hooks/useAccountSelector';
import { useAppNavigation } from '../../navigation/routes';
import { useSyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { AvatarStack } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { LabelledGraphic } from '../ui/LabelledGraphic';
import { layout } from '../ui/layout';
import { getEntryBadges } from './entryBadges';

interface SessionCardProps {
  entry: HistoryEntry;
  now: ZonedTime;
}

export const SessionCard = memo(function SessionCard({ entry, now }: SessionCardProps) {
  const { session, people, sets } = entry;
  const navigation = useAppNavigation();
  const { region } = useAdapters();
  const viewerId = useAccountSelector(({ user }) => user.id);
  const syncBadge = useSyncBadge(session.id);
  const badges = [...getEntryBadges(entry, viewerId), ...(syncBadge ? [syncBadge] : [])];
  const timeDetails = formatSessionTime(entry, now, region.uses24HourClock);

  return (
    <Card
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={styles.card}
    >
      <LabelledGraphic label={`${formatSessionKind(session)}:`}>
        {session.roundRobin ? (
          <IconTile name="trophy" tone="notice" />
        ) : (
          <IconTile name="people" tone="primary" />
        )}
      </LabelledGraphic>
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="row" numberOfLines={2} style={layout.fill}>
            {formatSessionTitle(session)}
          </AppText>
          {sets && (
            <LabelledGraphic label={`won ${sets.won}, lost ${sets.lost}`}>
              <AppText variant="result">{formatRecord(sets)}</AppText>
            </LabelledGraphic>
          )}
        </View>
        <AppText variant="help" color="muted">
          {timeDetails}
        </AppText>
        {people.length + badges.length > 0 && (
          <View style={styles.tags}>
            {people.length > 0 && (
              <LabelledGraphic label={`with ${formatList(people.map((person) => person.name))}`}>
                <AvatarStack people={people} />
              </LabelledGraphic>
            )}
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 14 },
  tags: { ...layout.wrap, columnGap: 6, rowGap: spacing.tiny, marginTop: 6 },
});
