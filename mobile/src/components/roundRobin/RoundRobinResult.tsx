import { correctScore, endRoundRobin, type RoundRobinSession } from '@dinkbook/core';
import { useState } from 'react';

import type { Scoreboard } from '../../format/roundRobin';
import { Section } from '../ui/Section';
import { MatchList } from './MatchList';
import type { MatchSelection } from './matchSides';
import { ScoreSheet } from './ScoreSheet';
import { StandingsTable } from './StandingsTable';
import { useUpdateRoundRobin } from './useUpdateRoundRobin';

interface RoundRobinResultProps {
  session: RoundRobinSession;
  scoreboard: Scoreboard;
  canEdit: boolean;
}

export function RoundRobinResult({ session, scoreboard, canEdit }: RoundRobinResultProps) {
  const updateRoundRobin = useUpdateRoundRobin(session.id);
  const [selection, setSelection] = useState<MatchSelection | null>(null);
  const { matches } = session.roundRobin;
  return (
    <>
      <Section title="Final standings">
        <StandingsTable scoreboard={scoreboard} />
      </Section>
      <Section title="Matches" detail={canEdit ? 'Tap a score to correct it' : undefined}>
        <MatchList
          matches={matches}
          people={scoreboard.people}
          onSelect={canEdit ? setSelection : undefined}
        />
      </Section>
      {selection && (
        <ScoreSheet
          matches={matches}
          selection={selection}
          people={scoreboard.people}
          canClear={false}
          onSave={(match, score) =>
            // Scoring the last open match of an abandoned round robin finishes it.
            updateRoundRobin((current) => endRoundRobin(correctScore(current, match.id, score)))
          }
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
