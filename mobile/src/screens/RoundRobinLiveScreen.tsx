import { hasRoundRobin } from '@dinkbook/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { ScorekeeperView } from '../components/roundRobin/ScorekeeperView';
import { SpectatorView } from '../components/roundRobin/SpectatorView';
import { MissingSession } from '../components/session/MissingSession';
import { useSession, useUser } from '../hooks/useAccountSelector';
import type { ScreenProps } from '../navigation/routes';

export function RoundRobinLiveScreen({ navigation, route }: ScreenProps<'RoundRobinLive'>) {
  const { sessionId } = route.params;
  const session = useSession(sessionId);
  const user = useUser();
  const isFocused = useIsFocused();
  const hasEnded = session !== undefined && session.roundRobin?.state !== 'in_progress';

  useEffect(() => {
    if (hasEnded && isFocused) navigation.replace('SessionDetail', { sessionId });
  }, [hasEnded, isFocused, navigation, sessionId]);

  if (!session || !hasRoundRobin(session)) return <MissingSession />;
  if (session.creatorId === user.id) return <ScorekeeperView session={session} />;
  return <SpectatorView session={session} />;
}
