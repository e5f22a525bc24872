import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useIsAppActive } from '@/lib/useIsAppActive';
import { useNow } from '@/lib/useNow';
import { usePermission } from '@/lib/usePermission';
import { ArrivalDialog } from '@/screens/guests/components/ArrivalDialog';
import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/stores/connectivityStore';

import { describeScan, getUnmatchedCode } from '../scanState';
import { useScanner } from '../useScanner';
import { ManualCodeDialog } from './ManualCodeDialog';
import { ResultCard } from './ResultCard';
import { ScanHeader } from './ScanHeader';
import { ScanNotices } from './ScanNotices';
import { ScanPrompt } from './ScanPrompt';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** The session of the guest list that opened the scanner. */
  sessionId?: string;
  subtitle?: string;
  bottomInset?: number;
  onBack?(): void;
}

export function TicketScanner({ sessionId, subtitle, bottomInset = 0, onBack }: Props): ReactElement {
  const colors = useColors();
  const now = useNow();
  const { camera } = useServices();
  const { status: permissionStatus, request: requestPermission } = usePermission(camera);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [dialog, setDialog] = useState<'code' | 'arrival' | null>(null);
  const { scan, supersededScan, ...scanner } = useScanner(!isOnline || dialog !== null);
  const hasCamera = permissionStatus === 'granted';
  const booking = scan?.response?.booking;

  useEffect(() => {
    if (permissionStatus === 'undetermined') void requestPermission();
  }, [permissionStatus, requestPermission]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.night }]}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && isAppActive && hasCamera && (
        <View style={StyleSheet.absoluteFill}>
          <camera.Scanner isTorchOn={isTorchOn} onCodeScanned={scanner.handleDetection} />
        </View>
      )}
      <ScanHeader
        subtitle={subtitle}
        isTorchOn={isTorchOn}
        onBack={onBack}
        onEnterCode={() => setDialog('code')}
        onToggleTorch={hasCamera ? () => setIsTorchOn(!isTorchOn) : undefined}
      />
      <ScrollView
        alwaysBounceVertical={false}
        // The bottom padding clears the raised Scan button.
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      >
        {hasCamera && isOnline && <Viewfinder tone={scan && describeScan(scan, now).tone} />}
        {scan ? (
          <>
            <ScanNotices supersededScan={supersededScan} />
            <ResultCard
              key={scan.id}
              scan={scan}
              expectedSessionId={sessionId}
              onRetry={() => scanner.submitCode(scan.code, scan.source)}
              onEditArrival={() => setDialog('arrival')}
              onUndone={scanner.updateBooking}
              onDismiss={scanner.clearResults}
            />
          </>
        ) : (
          <ScanPrompt
            permissionStatus={permissionStatus}
            onRequestPermission={requestPermission}
            onEnterCode={() => setDialog('code')}
          />
        )}
      </ScrollView>
      {dialog === 'code' && (
        <ManualCodeDialog
          initialCode={getUnmatchedCode(scan)}
          onSubmit={(code) => scanner.submitCode(code, 'keyboard')}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'arrival' && booking && (
        <ArrivalDialog booking={booking} onChange={scanner.updateBooking} onDismiss={() => setDialog(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
