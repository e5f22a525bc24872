import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, useFieldMessage } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { OfferingValues } from '@/lib/drafts/draft';

const PARTS = [
  { name: 'durationHours', unit: 'hours', inputMode: 'decimal' },
  { name: 'durationMinutes', unit: 'minutes', inputMode: 'numeric' },
] as const;

/** Two inputs that share the error of durationHours. */
export function DurationField(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<OfferingValues>();
  const hasError = useFieldMessage('durationHours') !== undefined;
  return (
    <Field name="durationHours" label={t('editor.fields.durationHours')}>
      <View style={styles.row}>
        {PARTS.map(({ name, unit, inputMode }) => (
          <Input
            key={name}
            aria-label={t(`editor.basics.${unit}`)}
            inputMode={inputMode}
            returnKeyType="done"
            selectTextOnFocus
            placeholder="0"
            hasError={hasError}
            value={values[name]}
            onChangeText={(text) => setFieldValue(name, text)}
            frameStyle={styles.input}
            trailing={
              <Text color="textSecondary" style={styles.unit}>
                {t(`editor.basics.${unit}Unit`)}
              </Text>
            }
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
  unit: { paddingRight: 14 },
});
