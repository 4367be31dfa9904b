import { radii, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOnHero?: boolean;
}

export function IconButton({ icon, label, onPress, isOnHero = false }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isOnHero ? styles.onHero : styles.onPage]}
    >
      <Icon name={icon} size={22} color={isOnHero ? 'onHero' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  onPage: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  onHero: { backgroundColor: colors.heroControl },
}));
