import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fonts, lightColors } from './theme';

export function createPaperTheme(isDark: boolean): MD3Theme {
  const [base, colors] = isDark ? [MD3DarkTheme, darkColors] : [MD3LightTheme, lightColors];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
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
