import { createRoundRobin } from '@dinkbook/core';

import { useAccount, useAdapters } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { readZonedNow } from '../../hooks/useNow';
import { useAppNavigation, type CourtChoice } from '../../navigation/routes';
import { useConfirmNoneRunning } from './useConfirmNoneRunning';

/** Starts a round robin and replaces the current screen with it. */
export function useStartRoundRobin() {
  const { actions, store } = useAccount();
  const { clock, createId } = useAdapters();
  const navigation = useAppNavigation();
  const confirmNoneRunning = useConfirmNoneRunning();

  return useAction(async (partnerIds: readonly string[], court: CourtChoice) => {
    if (!(await confirmNoneRunning())) return;
    const creatorId = store.getSnapshot().user.id;
    const session = createRoundRobin(
      { ...court, creatorId, partnerIds, start: readZonedNow(clock) },
      createId,
    );
    await actions.saveSession(session);
    navigation.replace('RoundRobinLive', { sessionId: session.id });
  });
}
