import { RefreshControl } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useAccount } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useColors } from '../../hooks/useTheme';
import { showToast } from '../ui/toast';

export function useSyncNow() {
  const { sync } = useAccount();
  return useAction(async () => {
    const hasSynced = await sync.syncNow();
    if (!hasSynced)
      showToast('Couldn’t sync. Everything is safe on this phone.', { isError: true });
  });
}

export function useSyncRefreshControl(spinnerColor: ColorName = 'muted') {
  const colors = useColors();
  const syncNow = useSyncNow();
  return (
    <RefreshControl
      refreshing={syncNow.isPending}
      onRefresh={syncNow.run}
      tintColor={colors[spinnerColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
