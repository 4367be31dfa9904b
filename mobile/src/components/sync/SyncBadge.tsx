import { useAccountSelector } from '../../hooks/useAccountSelector';
import { Badge, type BadgeProps } from '../ui/Badge';

const SYNC_BADGES = {
  pending: { label: 'Not synced', tone: 'notice', icon: 'cloud-offline-outline' },
  refused: { label: 'Needs a fix', tone: 'loss', icon: 'alert-circle' },
} satisfies Record<string, BadgeProps>;

export function useSyncBadge(recordId: string): BadgeProps | null {
  const status = useAccountSelector(({ syncStates }) => syncStates.get(recordId)?.status);
  return status ? SYNC_BADGES[status] : null;
}

export function SyncBadge({ recordId }: { recordId: string }) {
  const badge = useSyncBadge(recordId);
  return badge && <Badge {...badge} />;
}
