import { useAccount } from '../../context/appContexts';
import { useAppNavigation } from '../../navigation/routes';
import { useDialog } from '../ui/DialogProvider';

/** A player runs one round robin at a time. The returned check offers to resume a running one. */
export function useConfirmNoneRunning() {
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
