import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" color={foreground} numberOfLines={1} isDense style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/** A rank, gold for first place. Null shows a dash. */
export function RankBadge({ rank }: { rank: number | null }) {
  const colors = useColors();
  return (
    <View style={[styles.rank, { backgroundColor: rank === 1 ? colors.gold : colors.fill }]}>
      <AppText variant="caption" color={rank === 1 ? 'onGold' : 'text'} isDense>
        {rank ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    borderRadius: radii.round,
  },
  rank: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: spacing.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
