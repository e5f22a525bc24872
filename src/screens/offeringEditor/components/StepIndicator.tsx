import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { STEPS, type Step } from '../requirements';

const PALETTES = {
  complete: { circle: 'successFill', number: 'onFill', label: 'textPrimary' },
  next: { circle: 'action', number: 'onFill', label: 'textPrimary' },
  later: { circle: 'neutralTint', number: 'neutral', label: 'textSecondary' },
} as const;

interface Props {
  completeSteps: Step[];
  onSelect(step: Step): void;
}

/** Hidden while the keyboard is open, when a small phone needs the room for the field. */
export function StepIndicator({ completeSteps, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const nextStep = STEPS.find((step) => !completeSteps.includes(step));

  if (isKeyboardVisible) return null;
  return (
    <Card isFlush style={styles.card}>
      {STEPS.map((step, index) => {
        const label = t(`editor.steps.${step}`);
        const isComplete = completeSteps.includes(step);
        const incompleteState = step === nextStep ? 'next' : 'later';
        const palette = PALETTES[isComplete ? 'complete' : incompleteState];
        return (
          <Touchable
            key={step}
            aria-label={t(isComplete ? 'editor.steps.complete' : 'editor.steps.incomplete', { step: label })}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <View style={styles.content}>
              <View style={[styles.circle, { backgroundColor: colors[palette.circle] }]}>
                {isComplete ? (
                  <Icon icon={Check} size={16} color={palette.number} />
                ) : (
                  <Text variant="pill" color={palette.number} allowFontScaling={false}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text variant="pill" color={palette.label} numberOfLines={1} maxFontSizeMultiplier={1.25}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: spacing.lg, marginBottom: spacing.md, padding: spacing.xs },
  step: { flex: 1, borderRadius: radii.md },
  content: { alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
  circle: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
