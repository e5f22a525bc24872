import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '@/components/Chip';
import { TextPromptDialog } from '@/components/overlays/TextPromptDialog';
import { spacing } from '@/constants/theme';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { createId } from '@/lib/createId';
import { formatDayAndTime } from '@/lib/dateTime';
import { memoize } from '@/lib/memoize';
import { useNow } from '@/lib/useNow';

import { appendReply } from '../appendReply';
import { useMessageSessionGuests } from '../queries';
import { useSavedReplies } from '../savedReplyQueries';
import { SavedReplyChips } from './SavedReplyChips';

interface Props {
  session: Schemas['Session'];
  onDismiss(): void;
}

export function MessageAllDialog({ session, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const messageGuests = useMessageSessionGuests(session.id);
  // A retry reuses the id, so the server stores nothing twice. Edited text needs a new one, or it is an id_conflict.
  const [getMessageInput] = useState(() => memoize((text: string) => ({ id: createId(), text })));

  return (
    <TextPromptDialog
      title={t('chats.messageAll.title')}
      message={t('chats.messageAll.message', {
        offeringTitle: session.offeringTitle,
        time: formatDayAndTime(session.startsAt, session.timezone, now),
      })}
      fieldLabel={t('chats.messageAll.fieldLabel')}
      placeholder={t('chats.messageAll.placeholder')}
      confirmLabel={t('chats.messageAll.confirm')}
      limits={limits.MessageInput.text}
      onSubmit={(text) => messageGuests.mutateAsync(getMessageInput(text))}
      onDismiss={onDismiss}
    >
      <SavedReplyPicker />
    </TextPromptDialog>
  );
}

/** Appends to the `text` field of the surrounding TextPromptDialog. */
function SavedReplyPicker(): ReactElement | null {
  const replies = useSavedReplies().data ?? [];
  const [{ value: typedText }, , { setValue }] = useField<string>('text');
  if (replies.length === 0) return null;
  return (
    <View style={styles.picker}>
      <ChipBar>
        <SavedReplyChips replies={replies} onInsert={(replyText) => void setValue(appendReply(typedText, replyText))} />
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the ChipBar's own padding.
  picker: { marginHorizontal: -spacing.lg },
});
