import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { avatarColors, radii, type ColorName, type ThemeColors } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_STACKED_AVATARS = 4;
const HASH_BASE = 37;
const HASH_MODULUS = 65_521;

export interface AvatarPerson {
  name: string;
  isViewer?: boolean;
  isFormer?: boolean;
}

function getAvatarColor(person: AvatarPerson, colors: ThemeColors) {
  if (person.isViewer) return colors.viewerAvatar;
  if (person.isFormer) return colors.formerAvatar;
  const nameHash = [...person.name].reduce(
    (hash, character) => (hash * HASH_BASE + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return avatarColors[nameHash % avatarColors.length];
}

interface AvatarProps {
  person: AvatarPerson;
  size?: number;
  /** Replaces the initial with a check mark. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ person, size = 40, isChecked = false, style }: AvatarProps) {
  const backgroundColor = getAvatarColor(person, useColors());
  const [initial = ''] = person.name;
  const fontSize = Math.max(12, Math.round(size * 0.42));
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {isChecked ? (
        <Icon name="checkmark-sharp" size={size * 0.64} color="onHero" />
      ) : (
        <AppText
          variant="heading"
          color="onHero"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        >
          {initial.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

interface AvatarStackProps {
  people: readonly AvatarPerson[];
  size?: number;
  /** The colour behind the stack, which separates the overlapping avatars. */
  surfaceColor?: ColorName;
}

export function AvatarStack({ people, size = 28, surfaceColor = 'card' }: AvatarStackProps) {
  const borderColor = useColors()[surfaceColor];
  const overflowCount = people.length - MAX_STACKED_AVATARS;
  return (
    <View aria-hidden style={styles.stack}>
      {people.slice(0, MAX_STACKED_AVATARS).map((person, index) => (
        <Avatar
          key={index}
          person={person}
          size={size}
          style={{ borderWidth: 2, borderColor, marginLeft: index === 0 ? -2 : -size / 5 }}
        />
      ))}
      {overflowCount > 0 && (
        <AppText variant="caption" color="muted">{` +${overflowCount}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  stack: { flexDirection: 'row', alignItems: 'center' },
});
