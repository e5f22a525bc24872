import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';

import { useInputFrameStyle } from './Input';

interface Props {
  label: string;
  valueText: string;
  placeholder: string;
  icon?: LucideIcon;
  hasError?: boolean;
  onPress(): void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, placeholder, icon, hasError, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${valueText || placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={useInputFrameStyle({ hasError })}
    >
      <View style={styles.content}>
        {icon && <Icon icon={icon} size={18} />}
        <Text variant="input" color={valueText ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {valueText || placeholder}
        </Text>
        {!icon && <Icon icon={ChevronDown} size={18} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
});
