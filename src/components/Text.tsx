import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { typography, type ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Equal-width digits, for figures that stand in a column or count up. */
  isTabular?: boolean;
  children: ReactNode;
}

export function Text({ variant = 'body', color = 'textPrimary', isTabular, style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
