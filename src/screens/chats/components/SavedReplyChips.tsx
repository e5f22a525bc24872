import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { Schemas } from '@/lib/api/types';

interface Props {
  replies: Schemas['SavedReply'][];
  onInsert(replyText: string): void;
}

/** The children of a ChipBar. */
export function SavedReplyChips({ replies, onInsert }: Props): ReactElement[] {
  const { t } = useTranslation();
  return replies.map(({ id, title, text }, index) => (
    <Chip
      key={id}
      label={title}
      icon={index === 0 ? Zap : undefined}
      accessibilityLabel={t('chats.savedReplies.insert', { title })}
      onPress={() => onInsert(text)}
    />
  ));
}
