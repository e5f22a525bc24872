import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedTabs<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" style={styles.track}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, options.length === 2 && styles.half]}
              >
                <View style={[styles.fill, isSelected && { backgroundColor: colors.action }]}>
                  <Text variant="label" color={isSelected ? 'onFill' : 'textSecondary'} style={styles.label}>
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, borderWidth: 1, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  track: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 3 },
  tab: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: 3, borderRadius: radii.md },
  half: { minWidth: '50%' },
  fill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs + 2, borderRadius: radii.sm + 1 },
  label: { fontSize: 13, textAlign: 'center' },
});
