import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { getExistingData } from '@/components/states/QueryContent';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import type { ScreenProps } from '@/navigation/types';

import { Conversation } from './components/Conversation';
import { useMessages, useThread } from './queries';

export function ChatThreadScreen({ route }: ScreenProps<'ChatThread'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { threadId } = route.params;
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const thread = getExistingData(threadQuery);

  return (
    // The keyboard covers the composer's safe-area padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <Screen
        title={thread?.travelerFirstName ?? t('chats.thread.title')}
        subtitle={thread && t('common.guestCount', { count: thread.participants })}
        query={messagesQuery}
      >
        {thread ? (
          <Conversation key={threadId} thread={thread} messagesQuery={messagesQuery} />
        ) : (
          <QueryPlaceholder query={threadQuery} shapes={['row']} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
