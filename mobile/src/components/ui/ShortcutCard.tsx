import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

export function ShortcutCard({ icon, title, detail, onPress }: ShortcutCardProps) {
  return (
    <Touchable onPress={onPress} style={useStyles().card}>
      <Icon name={icon} size={28} color="primary" />
      <View style={layout.fill}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="help" color="muted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...layout.row,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
