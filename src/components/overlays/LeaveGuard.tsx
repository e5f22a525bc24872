import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  hasUnsavedChanges: boolean;
  onDiscard?(): void;
}

/** Asks before the screen is left by the back button, a swipe or a navigation call. */
export function LeaveGuard({ hasUnsavedChanges, onDiscard }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      dismissLabel={t('common.unsaved.keepEditing')}
      isDestructive
      requiresConnection={false}
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
