import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Notice } from '@/components/Notice';
import { SessionRows } from '@/components/records/SessionRows';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

import { describeConsequence } from '../sessionChange';

const LISTED_SESSION_COUNT = 5;

interface Props {
  action: Schemas['SessionChangeAction'];
  summary: Schemas['SessionChangeSummary'];
}

export const ChangeSummary = memo(function ChangeSummary({ action, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { sessionCount, sessions, blockingSessions } = summary;
  const isBlocked = blockingSessions.length > 0;

  if (sessionCount === 0) return <Text color="textSecondary">{t(`calendar.change.actions.${action}.none`)}</Text>;
  return (
    <>
      {isBlocked ? (
        <Notice tone="danger" message={t('calendar.change.blocked', { count: blockingSessions.length })} />
      ) : (
        <View>
          <Text variant="rowTitle">{t('common.sessionCount', { count: sessionCount })}</Text>
          <Text variant="secondary" color="textSecondary">
            {describeConsequence(action, summary)}
          </Text>
        </View>
      )}
      <View style={styles.rows}>
        <Divider />
        <SessionRows
          sessions={isBlocked ? blockingSessions : sessions.slice(0, LISTED_SESSION_COUNT)}
          groupedBy="none"
        />
        {!isBlocked && sessionCount > LISTED_SESSION_COUNT && (
          <Text variant="caption" color="textSecondary" style={styles.more}>
            {t('calendar.change.moreSessions', { count: sessionCount - LISTED_SESSION_COUNT })}
          </Text>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  // The rows reach the edges of the padded card.
  rows: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg, marginTop: spacing.xs },
  more: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
