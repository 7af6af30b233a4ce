import { clearLastNotificationResponse, useLastNotificationResponse } from 'expo-notifications';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

/** Opens the screen of a tapped alert, also when the tap is what started the app. */
export function useAlertTaps(): void {
  const path = useLastNotificationResponse()?.notification.request.content.data?.path;
  useEffect(() => {
    if (typeof path !== 'string') return;
    clearLastNotificationResponse();
    router.navigate(path as Href);
  }, [path]);
}
