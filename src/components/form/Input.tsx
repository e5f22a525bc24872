import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { radii, spacing, typography } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

interface FrameState {
  hasError?: boolean;
  isFocused?: boolean;
}

/** The frame that text inputs and picker buttons share. */
export function useInputFrameStyle({ hasError, isFocused }: FrameState): StyleProp<ViewStyle> {
  const colors = useColors();
  const restingColor = isFocused ? colors.link : colors.inputBorder;
  return [styles.frame, { backgroundColor: colors.background, borderColor: hasError ? colors.danger : restingColor }];
}

export function Input({
  leading,
  trailing,
  hasError,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useInputFrameStyle({ hasError, isFocused }), frameStyle]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.textPrimary }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', minHeight: 50, borderRadius: radii.md, borderWidth: 1 },
  leading: { paddingLeft: 14, marginRight: -spacing.xs },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 96, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: 'top' },
});
