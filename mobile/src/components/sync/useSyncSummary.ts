import type { Tone } from '../../constants/theme';
import { formatCount } from '../../format/text';
import { useAccountSelector, useIsSyncFailing } from '../../hooks/useAccountSelector';
import type { IconName } from '../ui/Icon';

export function useSyncSummary(): { icon: IconName; tone: Tone; text: string } {
  const refusedCount = useAccountSelector(({ refusedWrites }) => refusedWrites.length);
  const unsyncedCount = useAccountSelector(({ syncStates }) => syncStates.size);
  const isSyncFailing = useIsSyncFailing();
  if (refusedCount > 0) {
    const text = `${formatCount(refusedCount, 'change needs', 'changes need')} a fix`;
    return { icon: 'alert-circle', tone: 'loss', text };
  }
  if (unsyncedCount > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'notice',
      text: `${formatCount(unsyncedCount, 'change')} waiting to sync`,
    };
  }
  if (isSyncFailing)
    return { icon: 'cloud-offline', tone: 'notice', text: 'Offline, with nothing waiting' };
  return { icon: 'cloud-done', tone: 'win', text: 'Everything is synced' };
}
