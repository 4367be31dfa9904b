import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../hooks/useTheme';
import { useSyncNow } from './useSyncNow';

export function useSyncRefreshControl({ isOnHero = false } = {}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { syncNow, isSyncing } = useSyncNow();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncNow}
      // A hero scrolls under the status bar.
      progressViewOffset={isOnHero ? insets.top : 0}
      tintColor={isOnHero ? colors.onHero : colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
