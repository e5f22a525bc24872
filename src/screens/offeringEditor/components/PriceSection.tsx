import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { CurrencyField } from '@/components/form/CurrencyField';
import { Field } from '@/components/form/Field';
import { OptionRow } from '@/components/form/OptionRow';
import { Stepper } from '@/components/form/Stepper';
import { TextField } from '@/components/form/TextField';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import type { OfferingValues } from '@/lib/drafts/draft';
import { formatMoney, getCurrencyExponent } from '@/lib/money';
import { getCurrencySymbol, parseMoney } from '@/lib/moneyInput';

import { SectionCard } from './SectionCard';

const CANCEL_POLICIES: Schemas['CancelPolicy'][] = ['flexible', 'moderate', 'strict'];
const GROUP_LIMITS = { ...limits.OfferingInput.maxGroup, minimum: 1 };

export function PriceSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<OfferingValues>();
  const { currency } = values;
  const { amountMinor = 0 } = parseMoney(values.price, currency);
  const hasPrice = amountMinor > 0 && amountMinor <= limits.OfferingInput.priceMinor.maximum;

  return (
    <SectionCard title={t('editor.price.title')}>
      <TextField
        name="price"
        label={t('editor.fields.price')}
        inputMode={getCurrencyExponent(currency) === 0 ? 'numeric' : 'decimal'}
        returnKeyType="done"
        placeholder="0"
        leading={<Text color="textSecondary">{getCurrencySymbol(currency)}</Text>}
        hint={hasPrice ? t('editor.price.preview', { price: formatMoney(amountMinor, currency) }) : undefined}
      />
      <CurrencyField name="currency" label={t('editor.fields.currency')} />
      <Divider />
      <Stepper name="minGroup" label={t('editor.fields.minGroup')} limits={GROUP_LIMITS} />
      <Stepper name="maxGroup" label={t('editor.fields.maxGroup')} limits={GROUP_LIMITS} />
      <Text variant="caption" color="textSecondary">
        {t('editor.price.groupHint')}
      </Text>
      <Divider />
      <Field name="cancelPolicy" label={t('editor.fields.cancelPolicy')}>
        <View role="radiogroup" aria-label={t('editor.fields.cancelPolicy')}>
          <RowCard>
            {CANCEL_POLICIES.map((policy) => (
              <OptionRow
                key={policy}
                role="radio"
                option={{ value: policy, ...t(`editor.cancelPolicies.${policy}`, { returnObjects: true }) }}
                isSelected={values.cancelPolicy === policy}
                onSelect={(value) => setFieldValue('cancelPolicy', value)}
              />
            ))}
          </RowCard>
        </View>
      </Field>
    </SectionCard>
  );
}
