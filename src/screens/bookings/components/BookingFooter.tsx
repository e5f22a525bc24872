import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

import { AnswerButtons } from './AnswerButtons';
import { CancelButton } from './CancelButton';

export function BookingFooter({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatLabel = t('bookings.detail.chat');
  const openChat = (): void => navigation.navigate('ChatThread', { threadId: booking.threadId });

  if (booking.allowedActions.includes('accept')) {
    return (
      <View style={styles.row}>
        <IconButton icon={MessageCircle} label={chatLabel} onPress={openChat} style={styles.chatButton} />
        <View style={styles.answers}>
          <AnswerButtons booking={booking} />
        </View>
      </View>
    );
  }
  return (
    <ButtonRow>
      {booking.allowedActions.includes('cancel') && <CancelButton booking={booking} />}
      <Button icon={MessageCircle} label={chatLabel} onPress={openChat} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  chatButton: { width: 48, height: 48, borderRadius: radii.md },
  answers: { flex: 1 },
});
