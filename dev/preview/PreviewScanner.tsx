import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/illustrations/Landscape';
import type { ScannerProps } from '@/services/types';

/** "Sees" a code that is pasted into the page or sent as the detail of a `daymark:scan` event on window. */
export function PreviewScanner({ onCodeScanned }: ScannerProps): ReactElement {
  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('daymark:scan', (event) => onCodeScanned((event as CustomEvent<string>).detail), options);
    window.addEventListener(
      'paste',
      (event) => {
        if (!(event.target instanceof HTMLInputElement)) onCodeScanned(event.clipboardData?.getData('text') ?? '');
      },
      options,
    );
    return () => controller.abort();
  }, [onCodeScanned]);

  return (
    <View testID="preview-scanner" style={styles.view}>
      <Landscape scene="night" height={420} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, justifyContent: 'flex-end', opacity: 0.6 },
});
