import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/stores/connectivityStore';

interface Props {
  reply: Schemas['SavedReply'];
  onEdit(reply: Schemas['SavedReply']): void;
  onDelete(reply: Schemas['SavedReply']): void;
}

export function SavedReplyCard({ reply, onEdit, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={() => onEdit(reply)} style={styles.grow}>
        <View style={styles.content}>
          <IconBadge icon={Zap} tone="warning" />
          <View style={styles.texts}>
            <Text variant="rowTitle">{reply.title}</Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={3}>
              {reply.text}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('chats.savedReplies.delete', { title: reply.title })}
        isDisabled={!isOnline}
        onPress={() => onDelete(reply)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md, paddingRight: spacing.xs },
  grow: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
});
