import { useAccount } from '../../context/appContexts';
import { formatCount } from '../../format/text';
import { useAccountSelector, useSyncStatus, useUser } from '../../hooks/useAccountSelector';
import { useAction } from '../../hooks/useAction';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { useAppNavigation } from '../../navigation/routes';
import { RelayEmailNotice, needsUsualEmail } from '../account/RelayEmailNotice';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { useEffect, useEffectEvent } from 'react';

/** Tells a new account how many sessions were waiting, or how partners can find it. */
function ArrivalNotice() {
  const { actions } = useAccount();
  const navigation = useAppNavigation();
  const user = useUser();
  const sharedOutingCount = usePlayHistory().outings.filter(({ entries }) =>
    entries.some(({ session }) => session.creatorId !== user.id),
  ).length;
  const dismiss = useAction(() => actions.updatePreferences({ showsArrivalNotice: false }));
  const dismissNotice = useEffectEvent(dismiss.run);
  const hasNothingToShow = sharedOutingCount === 0 && !needsUsualEmail(user);

  // Otherwise a session that a partner logs later would be announced as having waited.
  useEffect(() => {
    if (hasNothingToShow) dismissNotice();
  }, [hasNothingToShow]);

  if (sharedOutingCount === 0) return <RelayEmailNotice onDismiss={dismiss.run} />;
  return (
    <Notice
      icon="sparkles"
      tone="win"
      title={`${formatCount(sharedOutingCount, 'session was', 'sessions were')} waiting for you`}
      message="Your partners have been keeping score, and it all counts in your stats."
    >
      <Chip
        role="button"
        label="See history"
        onPress={() => {
          dismiss.run();
          navigation.navigate('Tabs', { screen: 'History' });
        }}
      />
      <Chip role="button" label="Got it" onPress={dismiss.run} />
    </Notice>
  );
}

export function HomeNotices() {
  const navigation = useAppNavigation();
  const showsArrivalNotice = useAccountSelector(
    ({ preferences }) => preferences.showsArrivalNotice,
  );
  const hasCompletedFirstPull = useSyncStatus((status) => status.hasCompletedFirstPull);
  const refusedCount = useAccountSelector(({ refusedWrites }) => refusedWrites.length);
  return (
    <>
      {showsArrivalNotice && hasCompletedFirstPull && <ArrivalNotice />}
      {refusedCount > 0 && (
        <Notice
          icon="alert-circle"
          tone="loss"
          title={`${formatCount(refusedCount, 'change')} couldn’t sync`}
        >
          <Chip role="button" label="Review" onPress={() => navigation.navigate('Sync')} />
        </Notice>
      )}
    </>
  );
}
