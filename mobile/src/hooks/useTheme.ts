import { useTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '../constants/theme';

export function useIsDark(): boolean {
  return useTheme().dark;
}

export function useColors(): ThemeColors {
  return useIsDark() ? darkColors : lightColors;
}

/** Creates the light and dark style sheets once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
