import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { ApiError, isRetryable } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/stores/connectivityStore';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Shown instead of the preview while the form lacks a value that it needs. */
  incompleteMessage?: string;
  describeFieldError(error: Schemas['FieldError']): string;
  children(data: Data): ReactNode;
}

/** The server's answer to "what would this form do?", or why there is none. */
export function PreviewCard<Data>({
  query,
  incompleteMessage,
  describeFieldError,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const renderContent = (): ReactNode => {
    const hint = incompleteMessage ?? (isOnline ? undefined : t('sessions.preview.offline'));
    if (hint) return <Text color="textSecondary">{hint}</Text>;
    if (query.error) {
      const fieldError = query.error instanceof ApiError ? query.error.fieldErrors[0] : undefined;
      return (
        <Notice
          tone="warning"
          message={fieldError ? describeFieldError(fieldError) : describeError(query.error)}
          action={isRetryable(query.error) ? { label: t('common.retry'), onPress: query.refetch } : undefined}
        />
      );
    }
    return query.data ? children(query.data) : <Text color="textSecondary">{t('sessions.preview.loading')}</Text>;
  };

  return (
    <Card heading={t('sessions.preview.title')} style={styles.card}>
      {renderContent()}
      {query.isFetching && <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  spinner: { position: 'absolute', top: 14, right: spacing.lg },
});
