import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useNow } from '@/lib/useNow';

import { describeScan, type Scan } from '../scanState';
import { TicketDetails, type TicketDetailsProps } from './TicketDetails';

const APPEARANCES = {
  success: { icon: CircleCheck, fill: 'successFill', text: 'onFill' },
  warning: { icon: TriangleAlert, fill: 'warningFill', text: 'night' },
  danger: { icon: CircleX, fill: 'dangerFill', text: 'onFill' },
  neutral: { icon: CircleQuestionMark, fill: 'nightMuted', text: 'onFill' },
} as const;

const ANIMATION_DURATION_MS = 180;

interface Props extends Omit<TicketDetailsProps, 'booking' | 'result'> {
  scan: Scan;
  onRetry(): void;
  onDismiss(): void;
}

export function ResultCard({ scan, onRetry, onDismiss, ...detailsProps }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { tone, title, detail } = describeScan(scan, useNow());
  const { icon, fill, text } = APPEARANCES[tone];
  const { response, error } = scan;
  const isPending = !response && !error;

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View testID={`scan-result-${tone}`} style={[styles.band, { backgroundColor: colors[fill] }]}>
        {isPending ? (
          <ActivityIndicator aria-hidden size="large" color={colors.onFill} />
        ) : (
          <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
            <Icon icon={icon} size={36} color={text} />
          </Animated.View>
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="headline" color={text}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="secondary" color={text}>
              {detail}
            </Text>
          )}
        </View>
        {!isPending && (
          <Touchable aria-label={t('scan.dismiss')} onPress={() => onDismiss()} style={styles.dismiss}>
            <Icon icon={X} color={text} />
          </Touchable>
        )}
      </View>
      {response?.booking && <TicketDetails booking={response.booking} result={response.result} {...detailsProps} />}
      {!!error && (
        <Button icon={RotateCw} label={t('common.retry')} requiresConnection onPress={onRetry} style={styles.retry} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl, overflow: 'hidden' },
  band: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
  dismiss: {
    padding: spacing.md,
    borderRadius: radii.full,
    alignSelf: 'flex-start',
    margin: -spacing.md,
    marginLeft: -spacing.lg,
  },
  retry: { margin: spacing.lg },
});
