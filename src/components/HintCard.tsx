import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Its label ends the message, and the whole card triggers it. */
  action: Action;
  dismissAction?: Action;
}

/** Something that needs the partner's attention, with the one step that resolves it. */
export function HintCard({ icon, title, message, action, dismissAction }: Props): ReactElement {
  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={() => action.onPress()} style={styles.grow}>
        <View style={[styles.content, !dismissAction && styles.trailingPadding]}>
          <Icon icon={icon} color="brandText" />
          <View style={styles.grow}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {`${message} `}
              <Text variant="label" color="link" style={styles.link}>
                {action.label}
              </Text>
            </Text>
          </View>
        </View>
      </Touchable>
      {dismissAction && <IconButton variant="plain" icon={X} {...dismissAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  trailingPadding: { paddingRight: spacing.lg },
  grow: { flex: 1 },
  link: { fontSize: 13 },
});
