import type { ReactNode } from 'react';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** An icon or an avatar. */
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'checkbox',
  isSelected = false,
  leading,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const enabledColor = isSelected ? 'primary' : 'text';
  const color = touchableProps.disabled ? 'muted' : enabledColor;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[
        styles.chip,
        isSelected && styles.selected,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      <AppText variant="label" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { backgroundColor: colors.line },
}));
