import { useField } from 'formik';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { fonts, MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import type { CountLimits } from '@/lib/form/fieldSchemas';
import { normalizeNumberText } from '@/lib/numberText';

import { Field, useFieldMessage } from './Field';
import { Input } from './Input';

interface Props {
  /** The path of a Formik number, which is 0 while the input is empty. */
  name: string;
  label: string;
  hint?: string;
  /** Bounds the buttons. A typed number outside them is left to the form's validation. */
  limits: CountLimits;
}

/** A whole number that is typed, or changed by one with the buttons beside it. */
export function Stepper({ name, label, hint, limits: { minimum, maximum } }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<number>(name);
  const addToValue = (step: number): void => void setValue(Math.min(maximum, Math.max(minimum, value + step)));

  return (
    <Field name={name}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {!!hint && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            label={t('common.stepper.decrease', { label })}
            isDisabled={value <= minimum}
            onPress={() => addToValue(-1)}
          />
          <Input
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={9}
            maxFontSizeMultiplier={1.3}
            placeholder="0"
            hasError={useFieldMessage(name) !== undefined}
            value={value === 0 ? '' : String(value)}
            onChangeText={(text) => setValue(Number(normalizeNumberText(text).replace(/\D/g, '')))}
            frameStyle={[styles.frame, value > 999 && styles.wideFrame]}
            style={styles.input}
          />
          <IconButton
            icon={Plus}
            label={t('common.stepper.increase', { label })}
            isDisabled={value >= maximum}
            onPress={() => addToValue(1)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  labels: { flexGrow: 1, flexBasis: 80 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  frame: { width: 56, minHeight: MIN_TARGET_SIZE },
  wideFrame: { width: 96 },
  input: { paddingHorizontal: 0, paddingVertical: spacing.sm, textAlign: 'center', fontFamily: fonts.bold },
});
