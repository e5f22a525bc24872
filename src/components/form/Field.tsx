import { useFormikContext, type FormikValues } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getFieldMessage } from '@/lib/form/useApiForm';

import { useErrorView } from './useErrorView';

export interface FieldProps {
  /** The path of the Formik value. */
  name: string;
  label?: string;
  /** At the right end of the label's line. */
  accessory?: ReactNode;
  hint?: string;
}

export function useFieldMessage(name: string): string | undefined {
  return getFieldMessage(useFormikContext<FormikValues>(), name);
}

/** The label above a control, and its hint or error below. */
export function Field({ name, label, accessory, hint, children }: FieldProps & PropsWithChildren): ReactElement {
  const message = useFieldMessage(name);
  const viewRef = useErrorView(message !== undefined);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.text}>
            {label}
          </Text>
          {accessory}
        </View>
      )}
      {children}
      {message ? (
        <View role="alert" accessible style={styles.errorRow}>
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="caption" color="danger" style={styles.text}>
            {message}
          </Text>
        </View>
      ) : (
        !!hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, zIndex: 1 },
  errorRow: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
