import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatTime } from '@/lib/dateTime';
import { useIsConnected } from '@/lib/realtime/socket';
import { removeOutgoingMessage, useSendingStore, type OutgoingMessage } from '@/stores/chatStore';

import { Bubble } from './Bubble';

interface StoredMessageProps {
  message: Schemas['Message'];
  travelerName: string;
  timezone: string;
}

export const StoredMessageRow = memo(function StoredMessageRow({
  message,
  travelerName,
  timezone,
}: StoredMessageProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = message.senderRole === 'partner';
  const time = formatTime(message.sentAt, timezone);
  const caption = isOwn ? t(message.readAt ? 'chats.message.read' : 'chats.message.sent', { time }) : time;
  const sender = isOwn ? t('chats.message.you') : travelerName;
  return (
    <View accessible role="group" aria-label={t('chats.message.label', { sender, text: message.text, caption })}>
      <Bubble variant={message.senderRole} text={message.text} caption={caption} />
    </View>
  );
});

interface OutgoingMessageProps {
  message: OutgoingMessage;
  /** Absent in a closed thread. */
  onResend?(message: OutgoingMessage): void;
}

export function OutgoingMessageRow({ message, onResend }: OutgoingMessageProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isSending = useSendingStore((state) => state.sendingIds.includes(message.id));

  if (isSending) return <Bubble variant="partner" text={message.text} caption={t('chats.message.sending')} />;
  return (
    <View>
      <Bubble variant="failed" text={message.text} />
      <View style={styles.actions}>
        <View style={styles.status}>
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text role="alert" variant="label" color="danger">
            {t('chats.message.failed')}
          </Text>
        </View>
        <Button variant="link" label={t('chats.thread.discard')} onPress={() => removeOutgoingMessage(message.id)} />
        {onResend && (
          <Button
            variant="link"
            label={t('common.retry')}
            isDisabled={!isConnected}
            onPress={() => onResend(message)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
