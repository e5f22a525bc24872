import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

import { GuestIdentity } from './GuestIdentity';

interface Props {
  booking: Schemas['Booking'];
  isSelected: boolean;
  isLast: boolean;
  onToggle(bookingId: string): void;
}

export const ReviewRow = memo(function ReviewRow({ booking, isSelected, isLast, onToggle }: Props): ReactElement {
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle(booking.id)}>
        <View style={styles.row}>
          <GuestIdentity booking={booking} />
          <Icon icon={isSelected ? SquareCheckBig : Square} size={24} color={isSelected ? 'link' : 'textSecondary'} />
        </View>
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
