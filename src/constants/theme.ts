import type { TextStyle } from 'react-native';

/** The one status palette: text on its tint has a contrast of 4.5 or more. */
export type Tone = 'warning' | 'info' | 'success' | 'danger' | 'neutral';

/** Colours that are the same in light and dark: fills, and surfaces that are always dark. */
const fixedColors = {
  action: '#0073E6',
  brand: '#FF8A00',
  onFill: '#FFFFFF',
  successFill: '#027A3A',
  warningFill: '#FFB81F',
  dangerFill: '#B3261E',
  night: '#0C0C1B',
  nightRaised: '#26264A',
  nightMuted: '#34345C',
  onNight: '#FFFFFF',
  onNightSecondary: '#C5CBDA',
  scrim: 'rgba(12, 12, 27, 0.66)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  headerGradientStart: '#FFDDB0',
  headerGradientMiddle: '#FFF4E6',
  surface: '#FFFFFF',
  border: '#E3E3E5',
  inputBorder: '#CBD2DC',
  textPrimary: '#0F172A',
  textSecondary: '#55647A',
  link: '#0066CC',
  brandText: '#B45309',
  brandTint: '#FFF4E6',
  brandMuted: '#F6B868',
  inverseSurface: '#0F172A',
  pressed: 'rgba(15, 23, 42, 0.1)',
  shadow: 'rgba(15, 23, 42, 0.05)',
  warning: '#9A4A00',
  warningTint: '#FFF1DC',
  info: '#005BB8',
  infoTint: '#E6F1FC',
  success: '#027A3A',
  successTint: '#E1F5E8',
  danger: '#B3261E',
  dangerTint: '#FDE8E6',
  neutral: '#475569',
  neutralTint: '#EEF1F5',
  accent: '#4C2A85',
  accentTint: '#EFE9FA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0C0C1B',
  headerGradientStart: '#3A2208',
  headerGradientMiddle: '#1D1414',
  surface: '#171730',
  border: '#2A2A48',
  inputBorder: '#41416A',
  textPrimary: '#F1F5F9',
  textSecondary: '#A8B3C5',
  link: '#6DB3FF',
  brandText: '#FFB35C',
  brandTint: '#33220F',
  brandMuted: '#7A4A14',
  inverseSurface: '#34345C',
  pressed: 'rgba(241, 245, 249, 0.14)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  warning: '#FFC46B',
  warningTint: '#3A2A10',
  info: '#8CC4FF',
  infoTint: '#12294A',
  success: '#6EE7A0',
  successTint: '#10321F',
  danger: '#FF9D94',
  dangerTint: '#401715',
  neutral: '#CBD5E1',
  neutralTint: '#26263F',
  accent: '#D0BCFF',
  accentTint: '#2E2250',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
  pill: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;
