import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, formatLocalDate } from '@/lib/dateTime';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** `2027-06`. */
  month: string;
  onChange(month: string): void;
}

export function MonthNavigator({ month, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" variant="rowTitle" style={styles.title}>
        {formatLocalDate(month, 'monthYear')}
      </Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
