import { CODE_TIMEOUT_MS, createCodeTracker } from './codeTracker';

test('a code stays in view for as long as detections continue', () => {
  const tracker = createCodeTracker();

  for (let now = 0; now <= 60_000; now += 1000) tracker.recordDetection('A', now);

  expect(tracker.isInView('A', 61_000)).toBe(true);
});

test('a code leaves the view after CODE_TIMEOUT_MS without a detection', () => {
  const tracker = createCodeTracker();

  tracker.recordDetection('A', 0);

  expect(tracker.isInView('A', CODE_TIMEOUT_MS)).toBe(false);
});

test('two codes in one frame are both in view, and a third is not', () => {
  const tracker = createCodeTracker();

  tracker.recordDetection('A', 0);
  tracker.recordDetection('B', 10);

  expect(['A', 'B', 'C'].map((code) => tracker.isInView(code, 20))).toEqual([true, true, false]);
});
