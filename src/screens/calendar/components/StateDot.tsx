import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/lib/useColors';

import type { SessionState } from '../monthGrid';

/** Each state has its own shape, so that colour is not the only difference. */
export function StateDot({ state }: { state: SessionState }): ReactElement {
  const colors = useColors();
  const shapes: Record<SessionState, ViewStyle> = {
    open: { backgroundColor: colors.link },
    full: { backgroundColor: colors.success, borderRadius: 1 },
    stopped: { borderColor: colors.warning, borderWidth: 1.5 },
    cancelled: { backgroundColor: colors.danger, height: 2 },
    completed: { backgroundColor: colors.textSecondary, width: 4, height: 4 },
  };
  return <View style={[styles.dot, shapes[state]]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
});
