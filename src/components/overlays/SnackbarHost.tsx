import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbarStore';

export function SnackbarHost(): ReactElement | null {
  const { t } = useTranslation();
  const { id, message, onRetry, onUndo } = useSnackbarStore();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [id, message]);

  if (!message) return null;
  const retryAction = onRetry && { label: t('common.retry'), onPress: onRetry };
  const undoAction = onUndo && { label: t('common.undo'), onPress: onUndo };
  return (
    <Snackbar
      key={id}
      visible
      onDismiss={hideSnackbar}
      duration={onRetry ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      action={retryAction ?? undoAction}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="label" color="onNight">
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's footer.
  wrapper: { bottom: 80 },
  snackbar: { marginHorizontal: 16, borderRadius: radii.md },
});
