import {
  correctScore,
  recordScore,
  revertScore,
  type Match,
  type MatchScore,
  type RoundRobinSession,
} from '@dinkbook/core';
import { useState } from 'react';

import { useAdapters } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useUpdateRoundRobin } from './useUpdateRoundRobin';

interface ScoreChange {
  matchId: string;
  previousSession: RoundRobinSession;
}

/** Saves the scores of a running round robin, and undoes the last change. */
export function useScoreRecorder(session: RoundRobinSession) {
  const { clock } = useAdapters();
  const updateRoundRobin = useUpdateRoundRobin(session.id);
  const [lastChange, setLastChange] = useState<ScoreChange | null>(null);

  async function saveScore(match: Match, score: MatchScore | null) {
    await updateRoundRobin((current) =>
      score
        ? recordScore(current, match.id, score, clock.getNowMs())
        : correctScore(current, match.id, null),
    );
    setLastChange({ matchId: match.id, previousSession: session });
  }

  const undoChange = useAction(async ({ matchId, previousSession }: ScoreChange) => {
    await updateRoundRobin((current) => revertScore(current, matchId, previousSession));
    setLastChange(null);
  });

  return { saveScore, undoLastScore: lastChange && (() => undoChange.run(lastChange)) };
}
