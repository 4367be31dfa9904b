import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, type ColorName, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ name, tone, size = sizes.touchTarget }: IconTileProps) {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Icon name={name} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
