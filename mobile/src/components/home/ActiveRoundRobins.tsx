import { isLive, isSessionHidden, type RoundRobinSession, type ZonedTime } from '@dinkbook/core';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatLeaders } from '../../format/roundRobin';
import { formatCreatorName } from '../../format/sessions';
import { joinDetails } from '../../format/text';
import { useAccountSelector, useUser } from '../../hooks/useAccountSelector';
import { createThemedStyles } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';
import { useScoreboard } from '../roundRobin/useScoreboard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';

function ActiveRoundRobinCard({ session, isOwn }: { session: RoundRobinSession; isOwn: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const scoreboard = useScoreboard(session);
  return (
    <Card style={[styles.card, isOwn ? styles.ownCard : styles.liveCard]}>
      <View style={layout.fill}>
        <AppText variant="row" color={isOwn ? 'text' : 'win'}>
          {isOwn ? 'Round robin in progress' : 'Live now'}
        </AppText>
        <AppText variant="help" color="muted" numberOfLines={3}>
          {joinDetails(
            !isOwn &&
              `${formatCreatorName(session, [...scoreboard.people.values()])}’s round robin`,
            `${scoreboard.scoredMatchCount} of ${session.roundRobin.matches.length} matches`,
            formatLeaders(scoreboard),
          )}
        </AppText>
      </View>
      <Button
        label={isOwn ? 'Resume' : 'Watch'}
        isCompact
        onPress={() => navigation.navigate('RoundRobinLive', { sessionId: session.id })}
      />
    </Card>
  );
}

/** The viewer's own round robins to resume, and the live ones that others are scoring. */
export function ActiveRoundRobins({ now }: { now: ZonedTime }) {
  const user = useUser();
  const sessions = useAccountSelector((snapshot) => snapshot.activeRoundRobins);
  return sessions.map((session) => {
    const isOwn = session.creatorId === user.id;
    const isVisible = isOwn || (isLive(session, now.epochMs) && !isSessionHidden(session, user));
    return isVisible && <ActiveRoundRobinCard key={session.id} session={session} isOwn={isOwn} />;
  });
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...layout.row, paddingVertical: spacing.medium, paddingRight: spacing.medium },
  ownCard: { borderColor: colors.gold, backgroundColor: colors.leaderRow },
  liveCard: { borderColor: colors.win, backgroundColor: colors.winTint },
}));
