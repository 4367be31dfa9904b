import { useAccount, useAuth } from '../../context/appContexts';
import { formatCount } from '../../format/text';
import { useAction } from '../../hooks/useAction';
import type { AccountSnapshot } from '../../services/types';
import { CardList } from '../ui/Card';
import { useDialog } from '../ui/DialogProvider';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function describeSignOut({ syncStates }: AccountSnapshot): string {
  if (syncStates.size === 0) {
    return 'Your sessions are cleared from this phone, and come back when you sign in again.';
  }
  return `${formatCount(syncStates.size, 'change hasn’t', 'changes haven’t')} synced yet and will be lost. To keep everything, get online first.`;
}

function describeAccountDeletion({
  user,
  endedSessions,
  activeRoundRobins,
}: AccountSnapshot): string {
  const sharedCount = [...endedSessions, ...activeRoundRobins].filter(
    ({ creatorId, players }) =>
      creatorId === user.id && players.some(({ userId }) => userId !== null && userId !== user.id),
  ).length;
  const sharedNote =
    sharedCount === 0
      ? 'No other player loses a session.'
      : `${formatCount(sharedCount, 'shared session')} that you logged will vanish for the other players too.`;
  return `Your account, partners and sessions are deleted for good. ${sharedNote} In sessions that others logged, you become “Former player”.`;
}

export function AccountRows() {
  const auth = useAuth();
  const { store } = useAccount();
  const { confirmAction } = useDialog();

  const signOut = useAction(async () => {
    const snapshot = store.getSnapshot();
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: describeSignOut(snapshot),
      confirmLabel: 'Sign out',
      isDestructive: snapshot.syncStates.size > 0,
    });
    return isConfirmed && auth.signOut();
  });

  const deleteAccount = useAction(auth.deleteAccount);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: describeAccountDeletion(store.getSnapshot()),
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    return isConfirmed && deleteAccount.run();
  });

  return (
    <CardList>
      <ListRow
        leading={<IconTile name="log-out" tone="neutral" />}
        title="Sign out"
        hasChevron={false}
        onPress={signOut.run}
      />
      <ListRow
        leading={<IconTile name="trash" tone="loss" />}
        title="Delete account"
        titleColor="loss"
        subtitle={deleteAccount.isPending ? 'Deleting…' : undefined}
        hasChevron={false}
        onPress={confirmDeletion.run}
      />
    </CardList>
  );
}
