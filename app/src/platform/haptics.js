import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate must not fail a sale.
const quietly = (vibrate) => () => void vibrate().catch(() => {});

export const haptics = {
  tap: quietly(selectionAsync),
  success: quietly(() => notificationAsync(NotificationFeedbackType.Success)),
  warning: quietly(() => notificationAsync(NotificationFeedbackType.Warning)),
  error: quietly(() => notificationAsync(NotificationFeedbackType.Error)),
};
