import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { useIsConnected } from '@/lib/realtime/socket';
import { countCodePoints } from '@/lib/text';
import { setComposerText, useChatStore } from '@/stores/chatStore';
import { useIsOnline } from '@/stores/connectivityStore';

import { ThreadFooter } from './ThreadFooter';

/** Longer than the reconnection after an access token expires. */
const RECONNECTING_HINT_DELAY_MS = 3000;
const LINE_HEIGHT = 22;

function DisconnectedHint(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), RECONNECTING_HINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasDelayElapsed) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t(isOnline ? 'chats.composer.reconnecting' : 'chats.composer.offline')}
    </Text>
  );
}

interface Props {
  thread: Schemas['ChatThread'];
  onSend(text: string): void;
}

/** Stays editable while disconnected, since disabling an input closes the keyboard in the middle of a word. */
export function Composer({ thread, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isConnected = useIsConnected();
  const text = useChatStore((state) => state.composerTexts[thread.id] ?? '');
  const length = countCodePoints(text.trim());
  const excessLength = length - limits.MessageSendPayload.text.maxLength;
  const label = t('chats.composer.placeholder', { name: thread.travelerFirstName });
  // A multiline input would otherwise grow to fit a placeholder with a long name.
  const emptyHeight = LINE_HEIGHT * fontScale + 2 * spacing.md;

  const sendText = (): void => {
    // A second tap can arrive before the button has rendered as disabled.
    const currentText = useChatStore.getState().composerTexts[thread.id]?.trim();
    if (currentText) onSend(currentText);
    setComposerText(thread.id, '');
  };

  return (
    <ThreadFooter>
      {!isConnected && <DisconnectedHint />}
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger">
          {t('chats.composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={(nextText) => setComposerText(thread.id, nextText)}
          hasError={excessLength > 0}
          frameStyle={styles.frame}
          style={[styles.input, text === '' && { height: emptyHeight }]}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('chats.composer.send')}
          isDisabled={!isConnected || length === 0 || excessLength > 0}
          onPress={sendText}
          style={styles.send}
        />
      </View>
    </ThreadFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: { flex: 1, minHeight: 48, borderRadius: 24 },
  input: { minHeight: 46, maxHeight: 120, lineHeight: LINE_HEIGHT, paddingHorizontal: spacing.lg },
  send: { width: 48, height: 48 },
});
