import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(feedback: keyof typeof FEEDBACK_TYPES): void {
  // The screen shows the same result, so a vibrator error needs no handling.
  notificationAsync(FEEDBACK_TYPES[feedback]).catch(() => undefined);
}
