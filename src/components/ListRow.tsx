import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron in a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

/** A row of a flush Card or of a Sheet. Separate rows with Paper's Divider. */
export function ListRow({ title, subtitle, titleColor, leading, trailing, onPress, isDisabled }: Props): ReactElement {
  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="button" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} /> : trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, gap: 2 },
});
