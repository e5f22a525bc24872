import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

export function OfferingPrice({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  if (offering.priceMinor === 0) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t('offerings.noPrice')}
      </Text>
    );
  }
  return (
    <Text variant="section" color="brandText">
      {formatMoney(offering.priceMinor, offering.currency, { omitZeroFraction: true })}{' '}
      <Text variant="caption" color="textSecondary">
        {t('offerings.perPerson')}
      </Text>
    </Text>
  );
}
