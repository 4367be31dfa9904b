import { endRoundRobin, isScored, type RoundRobinSession } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { formatCount } from '../../format/text';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../navigation/routes';
import { useDialog } from '../ui/DialogProvider';
import { useUpdateRoundRobin } from './useUpdateRoundRobin';

/** Returns the two ways to end a running round robin, each with its confirmation. */
export function useEndRoundRobin(session: RoundRobinSession) {
  const { actions } = useAccount();
  const navigation = useAppNavigation();
  const { confirmAction } = useDialog();
  const updateRoundRobin = useUpdateRoundRobin(session.id);
  const scoredMatchCount = session.roundRobin.matches.filter(isScored).length;
  const scoredMatches = formatCount(scoredMatchCount, 'scored match', 'scored matches');

  async function discardRoundRobin() {
    const isConfirmed = await confirmAction({
      title: 'Discard this round robin?',
      message:
        scoredMatchCount === 0
          ? 'No match has a score, so there’s nothing to keep.'
          : `Its ${scoredMatches} will be lost for every player.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep playing',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    navigation.goBack();
    return actions.deleteSession(session.id);
  }

  async function finishRoundRobin() {
    const endedSession = endRoundRobin(session);
    if (!endedSession) return discardRoundRobin();
    if (endedSession.roundRobin.state === 'abandoned') {
      const unscoredMatchCount = endedSession.roundRobin.matches.length - scoredMatchCount;
      const isConfirmed = await confirmAction({
        title: 'End it early?',
        message: `${formatCount(unscoredMatchCount, 'match has', 'matches have')} no score. The ${scoredMatches} will still count for everyone.`,
        confirmLabel: 'Mark as abandoned',
        cancelLabel: 'Keep playing',
      });
      if (!isConfirmed) return false;
    }
    return updateRoundRobin(endRoundRobin);
  }

  return { finish: useAction(finishRoundRobin), discard: useAction(discardRoundRobin) };
}
