import { hasRoundRobin } from '@dinkbook/core';

import { CasualDetail } from '../components/session/CasualDetail';
import { MissingSession } from '../components/session/MissingSession';
import { RoundRobinDetail } from '../components/session/RoundRobinDetail';
import { usePlayHistory } from '../hooks/usePlayHistory';
import type { ScreenProps } from '../navigation/routes';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>) {
  const entry = usePlayHistory().entries.find(
    ({ session }) => session.id === route.params.sessionId,
  );
  if (!entry) return <MissingSession />;
  if (hasRoundRobin(entry.session))
    return <RoundRobinDetail entry={entry} session={entry.session} />;
  return <CasualDetail entry={entry} />;
}
