import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../context/appContexts';
import { createThemedStyles } from '../../hooks/useTheme';
import type { TabParamList } from '../../navigation/routes';
import { TabButton, type TabAppearance } from './TabButton';

const TAB_APPEARANCES: Record<keyof TabParamList, TabAppearance> = {
  Home: { icon: 'home-outline', activeIcon: 'home', tone: 'primary' },
  History: { icon: 'time-outline', activeIcon: 'time', tone: 'violet' },
  Stats: { icon: 'stats-chart-outline', activeIcon: 'stats-chart', tone: 'win' },
  Courts: { icon: 'location-outline', activeIcon: 'location', tone: 'notice' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { haptics } = useAdapters();

  function selectTab(route: { key: string; name: string }) {
    haptics.playSelection();
    // The focused screen listens for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={route.name}
          appearance={TAB_APPEARANCES[route.name as keyof TabParamList]}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.tiny,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
