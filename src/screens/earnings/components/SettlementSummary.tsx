import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

import { SettlementPill } from './SettlementPill';

export function SettlementSummary({ settlement }: { settlement: Schemas['Settlement'] }): ReactElement {
  const { t } = useTranslation();
  const { currency, status, failureReason } = settlement;
  return (
    <Card>
      <View>
        <View style={styles.labelRow}>
          <Text variant="secondary" color="textSecondary">
            {t('earnings.settlement.net')}
          </Text>
          <SettlementPill settlement={settlement} />
        </View>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {formatMoney(settlement.netMinor, currency)}
        </Text>
      </View>
      {status === 'failed' && (
        <Notice tone="danger" message={t('earnings.settlement.failed', { reason: failureReason })} />
      )}
      <Divider />
      <ValueRow label={t('earnings.gross')} value={formatMoney(settlement.grossMinor, currency)} />
      <ValueRow label={t('earnings.fees')} value={formatMoney(-settlement.feeMinor, currency)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
