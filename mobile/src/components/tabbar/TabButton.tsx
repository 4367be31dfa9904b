import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const INDICATOR_SPRING = { duration: 300, dampingRatio: 0.6 };

export interface TabAppearance {
  icon: IconName;
  activeIcon: IconName;
  tone: Tone;
}

interface TabButtonProps {
  label: string;
  appearance: TabAppearance;
  isActive: boolean;
  onPress: () => void;
}

export function TabButton({ label, appearance, isActive, onPress }: TabButtonProps) {
  const { foreground, background } = tones[appearance.tone];
  const backgroundColor = useColors()[background];
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: isActive ? 1 : 0,
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.5, INDICATOR_SPRING) }],
  }));
  return (
    <Touchable role={TAB_ROLE} aria-selected={isActive} onPress={onPress} style={styles.button}>
      <View style={styles.iconFrame}>
        <Animated.View style={[styles.indicator, { backgroundColor }, indicatorStyle]} />
        <Icon
          name={isActive ? appearance.activeIcon : appearance.icon}
          size={22}
          color={isActive ? foreground : 'muted'}
        />
      </View>
      <AppText variant="caption" color={isActive ? 'text' : 'muted'} isDense>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.small },
  iconFrame: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', inset: 0, borderRadius: radii.round },
});
