import type { AlertSwitch } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/errors';
import { useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

export function useMarkInboxRead(): Write<{ position: number }> {
  return useOnlineWrite((body) => callApi('markNotificationsRead', { body }), {
    invalidates: ['listNotifications'],
  });
}

export function useSwitchTopic(): (topic: AlertSwitch, enabled: boolean) => void {
  const { mutateAsync } = useOfflineWrite('switchTopic', { waitsForAnswer: false });
  return (topic, enabled) => void mutateAsync({ params: { topic }, body: { enabled } }).catch(showErrorToast);
}
