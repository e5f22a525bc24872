import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '@/components/Chip';
import { spacing } from '@/constants/theme';
import { appendReply } from '@/screens/chats/appendReply';
import { setComposerText, useChatStore } from '@/stores/chatStore';

import { useSavedReplies } from '../savedReplyQueries';
import { SavedReplyChips } from './SavedReplyChips';

/** A tap puts the reply into the composer, where the partner can adapt it before sending. */
export function SavedReplyBar({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replies = useSavedReplies().data ?? [];
  const hasReplies = replies.length > 0;

  const insertReply = (replyText: string): void =>
    setComposerText(threadId, appendReply(useChatStore.getState().composerTexts[threadId] ?? '', replyText));

  return (
    <View style={styles.bar}>
      <ChipBar>
        <SavedReplyChips replies={replies} onInsert={insertReply} />
        <Chip
          label={t(hasReplies ? 'chats.savedReplies.manage' : 'chats.savedReplies.title')}
          icon={hasReplies ? Pencil : Plus}
          onPress={() => navigation.navigate('SavedReplies')}
        />
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
