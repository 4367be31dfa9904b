import type { RoundRobinSession } from '@dinkbook/core';
import { useFocusEffect } from '@react-navigation/native';

import { useAccount } from '../../context/appContexts';
import { formatCreatorName } from '../../format/sessions';
import { useIsSyncFailing } from '../../hooks/useAccountSelector';
import { useHideSessionItem } from '../session/useHideSessionItem';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { StackHeader } from '../ui/Header';
import { MenuButton } from '../ui/MenuButton';
import { Screen } from '../ui/Screen';
import { LiveBoard } from './LiveBoard';
import { useScoreboard } from './useScoreboard';

/** A running round robin as the other players see it: read-only, and polled while it is open. */
export function SpectatorView({ session }: { session: RoundRobinSession }) {
  const { sync } = useAccount();
  const scoreboard = useScoreboard(session);
  const isSyncFailing = useIsSyncFailing();
  const creatorName = formatCreatorName(session, [...scoreboard.people.values()]);
  const hideItem = useHideSessionItem(session, creatorName);
  useFocusEffect(sync.startLivePolling);

  return (
    <Screen
      header={
        <StackHeader
          title="Round robin"
          trailing={<MenuButton title="Round robin" items={[hideItem]} />}
        />
      }
      footer={
        <AppText variant="help" color="muted" align="center">
          {creatorName} is keeping score.{' '}
          {isSyncFailing ? 'You’ll catch up when you have signal.' : 'New scores show up here.'}
        </AppText>
      }
    >
      <LiveBoard
        session={session}
        scoreboard={scoreboard}
        matchesHeaderTrailing={
          isSyncFailing ? (
            <Badge label="Offline" tone="notice" icon="cloud-offline-outline" />
          ) : (
            <Badge label="Live" tone="win" icon="radio" />
          )
        }
      />
    </Screen>
  );
}
