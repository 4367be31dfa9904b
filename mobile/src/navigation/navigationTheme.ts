import { DefaultTheme, type Theme } from '@react-navigation/native';

import { darkColors, lightColors } from '../constants/theme';

function createNavigationTheme(isDark: boolean): Theme {
  const colors = isDark ? darkColors : lightColors;
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.loss,
    },
  };
}

export const lightNavigationTheme = createNavigationTheme(false);
export const darkNavigationTheme = createNavigationTheme(true);
