import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing, tones, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: tones.primary,
  destructive: tones.loss,
  text: { foreground: 'primary' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** For server calls only: a local save shows no spinner. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const variantColors = VARIANT_COLORS[variant];
  const foreground = touchableProps.disabled ? 'muted' : variantColors.foreground;
  const background =
    variantColors.background && (touchableProps.disabled ? 'line' : variantColors.background);
  return (
    <Touchable
      aria-busy={isLoading}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'row'}
        color={foreground}
        align="center"
        numberOfLines={3}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons side by side. Give each one `layout.fill`. */
export function ButtonRow(viewProps: ViewProps) {
  return <View {...viewProps} style={styles.row} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget },
  textOnly: { paddingHorizontal: spacing.tiny },
  row: { flexDirection: 'row', gap: spacing.medium },
});
