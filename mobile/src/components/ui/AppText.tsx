import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { maxFontScales, typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

const LARGE_FONT_SIZE = 19;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Limits font scaling, for text in a table or another fixed layout. */
  isDense?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isDense = typography[variant].fontSize >= LARGE_FONT_SIZE,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isDense ? maxFontScales.dense : maxFontScales.standard}
      {...textProps}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
