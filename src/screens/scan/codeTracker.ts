/** Longer than the gap that refocusing or a shaking hand leaves between two detections. */
export const CODE_TIMEOUT_MS = 3000;

interface CodeTracker {
  /** Whether code was detected within CODE_TIMEOUT_MS before now. */
  isInView(code: string, now: number): boolean;
  recordDetection(code: string, now: number): void;
  removeCode(code: string): void;
}

/** Tells a code that stays in front of the camera from one that is shown again. */
export function createCodeTracker(): CodeTracker {
  const detectionTimes = new Map<string, number>();
  return {
    isInView: (code, now) => now - (detectionTimes.get(code) ?? -Infinity) < CODE_TIMEOUT_MS,
    recordDetection: (code, now) => void detectionTimes.set(code, now),
    removeCode: (code) => void detectionTimes.delete(code),
  };
}
