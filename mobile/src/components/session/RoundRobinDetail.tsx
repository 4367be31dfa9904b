import type { HistoryEntry, RoundRobinSession } from '@dinkbook/core';

import { useAdapters } from '../../context/appContexts';
import { formatWinners } from '../../format/roundRobin';
import { formatSessionTime } from '../../format/sessions';
import { joinDetails } from '../../format/text';
import { useUser } from '../../hooks/useAccountSelector';
import { useNow } from '../../hooks/useNow';
import { RoundRobinResult } from '../roundRobin/RoundRobinResult';
import { useScoreboard } from '../roundRobin/useScoreboard';
import { useOpenNewRoundRobin } from '../roundRobin/useOpenNewRoundRobin';
import { useStartRoundRobin } from '../roundRobin/useStartRoundRobin';
import { HeroTitle } from '../ui/HeroScreen';
import { Icon } from '../ui/Icon';
import { SessionDetailLayout } from './SessionDetailLayout';
import { createSessionTemplate } from './sessionTemplates';

interface RoundRobinDetailProps {
  entry: HistoryEntry;
  session: RoundRobinSession;
}

export function RoundRobinDetail({ entry, session }: RoundRobinDetailProps) {
  const { region } = useAdapters();
  const now = useNow();
  const scoreboard = useScoreboard(session);
  const isCreator = useUser().id === session.creatorId;
  const startRoundRobin = useStartRoundRobin();
  const openNewRoundRobin = useOpenNewRoundRobin();
  const isAbandoned = session.roundRobin.state === 'abandoned';

  function repeatRoundRobin() {
    const { partnerIds, court, hasAllPlayers } = createSessionTemplate(entry);
    if (hasAllPlayers) startRoundRobin.run(partnerIds, court);
    else openNewRoundRobin({ partnerIds, court });
  }

  return (
    <SessionDetailLayout
      entry={entry}
      mainAction={{ label: 'Play again', onPress: repeatRoundRobin }}
      hero={
        <HeroTitle
          emblem={
            <Icon
              name={isAbandoned ? 'flag' : 'trophy'}
              size={48}
              color={isAbandoned ? 'onHero' : 'gold'}
            />
          }
          title={isAbandoned ? 'Abandoned' : formatWinners(scoreboard)}
          subtitle={joinDetails(
            session.courtName,
            formatSessionTime(entry, now, region.uses24HourClock),
          )}
        />
      }
    >
      <RoundRobinResult session={session} scoreboard={scoreboard} canEdit={isCreator} />
    </SessionDetailLayout>
  );
}
