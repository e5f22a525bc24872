import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from '@/components/Card';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

type Shape = 'row' | 'card' | 'photoCard';

function Block({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radii.sm, backgroundColor: colors.neutralTint }} />;
}

/** One placeholder card per shape, in the content's layout. */
export function Skeleton({ shapes }: { shapes: Shape[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {shapes.map((shape, index) => (
        <Card key={index}>
          {shape === 'photoCard' && <Block width="100%" height={130} />}
          <View style={styles.row}>
            {shape !== 'photoCard' && <Block width={44} height={44} />}
            <View style={styles.lines}>
              <Block width="60%" height={14} />
              <Block width="85%" height={12} />
            </View>
          </View>
          {shape === 'card' && <Block width="100%" height={44} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
