import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const FEELS = {
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  error: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export function vibrate(feel: keyof typeof FEELS): void {
  void FEELS[feel]();
}
