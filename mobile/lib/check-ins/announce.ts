import type { CheckIn } from '@fitness/core';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { showToast } from '@/stores/toasts';

export function announceCheckIn({ verdict, placeName, atSavedPlace }: CheckIn): void {
  if (verdict === 'counted') {
    showToast({ message: atSavedPlace ? `Checked in at ${placeName}` : 'Checked in' });
  } else {
    showToast({ message: 'Check-in saved, not counted', tone: 'info' });
  }
  const { Success, Warning } = NotificationFeedbackType;
  // Some devices have no vibration motor, and the toast says it all.
  notificationAsync(verdict === 'counted' ? Success : Warning).catch(() => undefined);
}
