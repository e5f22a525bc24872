import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useColors } from '@/lib/useColors';

import { EmptyState } from './EmptyState';

/** Replaces the app after a render error. Resetting returns to the first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState illustration="error" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
