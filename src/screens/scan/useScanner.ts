import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useServices } from '@/services/ServicesContext';
import { hideSnackbar } from '@/stores/snackbarStore';

import { createCodeTracker } from './codeTracker';
import { HAPTICS_BY_TONE } from './describeCheckIn';
import { useTicketCheckIn } from './queries';
import { applyBookingChange, describeScan, type Scan } from './scanState';

interface ScannerState {
  scan: Scan | null;
  /** A scan that was not green, and whose response arrived after the next code had been submitted. */
  supersededScan: Scan | null;
  handleDetection(code: string): void;
  submitCode(code: string, source: Scan['source']): void;
  updateBooking(booking: Schemas['Booking']): void;
  clearResults(): void;
}

/** Turns the camera's stream of detections into one request per ticket. isPaused holds back new codes. */
export function useScanner(isPaused: boolean): ScannerState {
  const { playHaptic } = useServices();
  const checkInTicket = useTicketCheckIn();
  const [codeTracker] = useState(createCodeTracker);
  const [scan, setScan] = useState<Scan | null>(null);
  const [supersededScan, setSupersededScan] = useState<Scan | null>(null);
  const latestScanId = useRef(0);

  const clearResults = useCallback(() => {
    setScan(null);
    setSupersededScan(null);
  }, []);
  // The booking can change on another screen, and an old green card could be mistaken for the next guest's.
  useFocusEffect(useCallback(() => clearResults, [clearResults]));

  const showResult = (result: Scan): void => {
    const { tone, title, detail } = describeScan(result, Date.now());
    if (result.id === latestScanId.current) setScan(result);
    else if (tone !== 'success') setSupersededScan(result);
    else return;
    playHaptic(tone === 'neutral' ? 'warning' : HAPTICS_BY_TONE[tone]);
    const name = result.response?.booking?.travelerFirstName;
    AccessibilityInfo.announceForAccessibility([title, name, detail].filter(Boolean).join('. '));
  };

  const submitCode = (code: string, source: Scan['source']): void => {
    // A snackbar would cover the card's buttons, and its Undo belongs to another guest.
    hideSnackbar();
    latestScanId.current += 1;
    const pendingScan = { id: latestScanId.current, code, source };
    setScan(pendingScan);
    setSupersededScan(null);
    checkInTicket.mutateAsync(code).then(
      (response) => showResult({ ...pendingScan, response }),
      (error: unknown) => {
        // A network error pauses the scanner; a code that is still in view is then retried on reconnection.
        if (hasErrorCode(error, 'network')) codeTracker.removeCode(code);
        showResult({ ...pendingScan, error });
      },
    );
  };

  const handleDetection = (code: string): void => {
    const now = Date.now();
    const isNew = !codeTracker.isInView(code, now);
    if (isNew && isPaused) return;
    codeTracker.recordDetection(code, now);
    if (isNew) submitCode(code, 'camera');
  };

  return {
    scan,
    supersededScan,
    handleDetection,
    submitCode,
    updateBooking: (booking) => setScan((current) => applyBookingChange(current, booking)),
    clearResults,
  };
}
