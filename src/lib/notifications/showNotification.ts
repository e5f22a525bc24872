import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import type { LocalNotification, PushGateway } from '@/services/types';
import { useVisibleThreadStore } from '@/stores/chatStore';

type PartnerNotification = Schemas['PartnerNotification'];

function formatBody({ type, text, participants, offeringTitle }: PartnerNotification): string {
  if (type === 'message_received') return text ?? '';
  if (type === 'settlement_failed') return text ?? t('notifications.settlementBody');
  return t('notifications.bookingBody', { count: participants ?? 0, offeringTitle });
}

function createLocalNotification(data: PartnerNotification): LocalNotification {
  const { type, travelerFirstName: name, offeringTitle } = data;
  return { title: t(`notifications.titles.${type}`, { name, offeringTitle }), body: formatBody(data), data };
}

/** Shows a `notification:new` event, unless it is a message of the thread in view. */
export async function showNotification(push: PushGateway, notification: PartnerNotification): Promise<void> {
  const { threadId } = useVisibleThreadStore.getState();
  if (notification.type === 'message_received' && notification.threadId === threadId) return;
  if ((await push.getPermission()) === 'granted') await push.showNotification(createLocalNotification(notification));
}
