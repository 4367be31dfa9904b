import type { Tone } from '../../constants/theme';
import { useIsSyncFailing, useSyncStatus } from '../../hooks/useAccountSelector';
import { useAppNavigation } from '../../navigation/routes';
import { useOpenNewRoundRobin } from '../roundRobin/useOpenNewRoundRobin';
import { Button } from '../ui/Button';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

interface NoSessionsStateProps {
  icon: IconName;
  tone: Tone;
  message: string;
  hasButtons?: boolean;
}

/** Says "No sessions yet" only once the first pull has shown that to be true. */
export function NoSessionsState({ hasButtons = true, ...stateProps }: NoSessionsStateProps) {
  const navigation = useAppNavigation();
  const openNewRoundRobin = useOpenNewRoundRobin();
  const hasCompletedFirstPull = useSyncStatus((status) => status.hasCompletedFirstPull);
  const isSyncFailing = useIsSyncFailing();

  if (!hasCompletedFirstPull && !isSyncFailing) {
    return <LoadingState message="Getting your sessions…" />;
  }
  if (!hasCompletedFirstPull) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="notice"
        title="Waiting for a signal"
        message="Past sessions arrive once you’re back online. You can log and play meanwhile."
      />
    );
  }
  return (
    <EmptyState {...stateProps} title="No sessions yet">
      {hasButtons && (
        <>
          <Button label="Log session" onPress={() => navigation.navigate('LogSession')} />
          <Button label="Start round robin" variant="secondary" onPress={openNewRoundRobin} />
        </>
      )}
    </EmptyState>
  );
}
