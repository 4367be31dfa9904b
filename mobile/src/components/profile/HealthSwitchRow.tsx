import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../context/appContexts';
import { useUser } from '../../hooks/useAccountSelector';
import { useAction } from '../../hooks/useAction';
import type { Health } from '../../platform/health';
import { IconTile } from '../ui/Icon';
import { SwitchRow } from '../ui/ListRow';
import { showToast } from '../ui/toast';

const DENIED_MESSAGE =
  'Health access is off. In the Health app, allow Dinkbook to write workouts, then try again.';

/** The setting belongs to the account and the permission to the device. The switch needs both. */
export function HealthSwitchRow({ health }: { health: Health }) {
  const { actions } = useAccount();
  const { healthSync } = useUser();
  const permission = useQuery({ queryKey: ['healthPermission'], queryFn: health.hasPermission });

  const setHealthSync = useAction(async (isEnabled: boolean) => {
    if (isEnabled && !(await health.requestPermission())) {
      showToast(DENIED_MESSAGE, { isError: true });
      return false;
    }
    await permission.refetch();
    return actions.updateUser({ healthSync: isEnabled });
  });

  return (
    <SwitchRow
      leading={<IconTile name="heart" tone="loss" />}
      title="Save to Apple Health"
      subtitle="Only a workout’s start and end"
      value={healthSync && permission.data !== false}
      onChange={setHealthSync.run}
    />
  );
}
