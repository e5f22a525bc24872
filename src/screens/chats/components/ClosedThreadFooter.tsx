import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { useCopyText } from '@/lib/useCopyText';
import { setComposerText, useChatStore } from '@/stores/chatStore';

import { ThreadFooter } from './ThreadFooter';

/** Takes the composer's place: why the thread closed, and any text that had been typed by then. */
export function ClosedThreadFooter({ thread }: { thread: Schemas['ChatThread'] }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText(t('chats.thread.copied'));
  const unsentText = useChatStore((state) => state.composerTexts[thread.id]?.trim() ?? '');

  return (
    <ThreadFooter>
      <Notice tone="neutral" icon={Lock} message={t(`chats.thread.closed.${thread.closeReason ?? 'expired'}`)} />
      {unsentText !== '' && (
        <View>
          <View style={styles.header}>
            <Text variant="overline" color="textSecondary" style={styles.heading}>
              {t('chats.thread.unsentText')}
            </Text>
            <Button variant="link" label={t('chats.thread.discard')} onPress={() => setComposerText(thread.id, '')} />
            <Button variant="link" label={t('chats.thread.copy')} onPress={() => copyText(unsentText)} />
          </View>
          <ScrollView style={styles.unsentText}>
            <Text selectable>{unsentText}</Text>
          </ScrollView>
        </View>
      )}
    </ThreadFooter>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  unsentText: { maxHeight: 120 },
});
