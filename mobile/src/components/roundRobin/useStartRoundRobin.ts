import { createRoundRobin } from '@dinkbook/core';

import { useAccount, useAdapters } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { readZonedNow } from '../../hooks/useNow';
import { useAppNavigation, type CourtChoice } from '../../navigation/routes';
import { useDialog } from '../ui/DialogProvider';

/** A player runs one round robin at a time. The returned check offers to resume a running one. */
function useConfirmNoneRunning() {
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const { confirmAction } = useDialog();

  return async function confirmNoneRunning(): Promise<boolean> {
    const { activeRoundRobins, user } = store.getSnapshot();
    const runningSession = activeRoundRobins.find((session) => session.creatorId === user.id);
    if (!runningSession) return true;
    const shouldResume = await confirmAction({
      title: 'One is already in progress',
      message: 'Finish your round robin before you start another.',
      confirmLabel: 'Resume',
    });
    if (shouldResume) navigation.navigate('RoundRobinLive', { sessionId: runningSession.id });
    return false;
  };
}

export function useOpenNewRoundRobin() {
  const navigation = useAppNavigation();
  const confirmNoneRunning = useConfirmNoneRunning();
  return function openNewRoundRobin(setup?: { partnerIds: string[]; court: CourtChoice }) {
    void confirmNoneRunning().then((isAllowed) => {
      if (isAllowed) navigation.navigate('NewRoundRobin', setup);
    });
  };
}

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
