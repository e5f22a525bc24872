import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { OptionRow } from '@/components/form/OptionRow';
import { radii } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { useColors } from '@/lib/useColors';

const PARTNER_TYPES: Schemas['PartnerType'][] = ['host', 'tour_operator', 'event_organizer'];

export function PartnerTypeField(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [{ value }, , { setValue }] = useField<string>('partnerType');
  const label = t('account.profile.partnerType');
  return (
    <Field name="partnerType" label={label}>
      <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: colors.inputBorder }]}>
        {PARTNER_TYPES.map((type) => (
          <OptionRow
            key={type}
            role="radio"
            option={{ value: type, label: t(`account.partnerTypes.${type}`) }}
            isSelected={type === value}
            onSelect={setValue}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.md, borderWidth: 1, overflow: 'hidden' },
});
