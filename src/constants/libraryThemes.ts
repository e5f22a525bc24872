import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as defaultPaperTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fonts, lightColors } from './theme';

/**
 * Both modes extend Paper's default (light) theme, so every colour role that the app's Paper components read is set
 * here. Importing MD3LightTheme or MD3DarkTheme bypasses Paper's Babel plugin and bundles the whole library.
 */
export function createPaperTheme(isDark: boolean): MD3Theme {
  const colors = isDark ? darkColors : lightColors;
  return {
    ...defaultPaperTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...defaultPaperTheme.colors,
      primary: colors.action,
      onPrimary: colors.onFill,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onNight,
      inversePrimary: darkColors.link,
    },
  };
}

export function createNavigationTheme(isDark: boolean): Theme {
  const [base, colors] = isDark ? [DarkTheme, darkColors] : [DefaultTheme, lightColors];
  return {
    ...base,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
}
