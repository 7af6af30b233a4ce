import { BackgroundTaskStatus, getStatusAsync } from 'expo-background-task';
import { getPermissionsAsync } from 'expo-notifications';
import { useEffect, useState } from 'react';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';
import type { DeviceReach } from '@/lib/wording/delivery';

async function readReach(): Promise<DeviceReach> {
  if (!(await getPermissionsAsync()).granted) return 'alerts-off';
  return (await getStatusAsync()) === BackgroundTaskStatus.Available ? 'polls' : 'no-polling';
}

/** Undefined until the system has answered. */
export function useDeviceReach(): DeviceReach | undefined {
  const [reach, setReach] = useState<DeviceReach>();
  const read = (): void => void readReach().then(setReach, () => undefined);
  useEffect(read, []);
  useOnForeground(read);
  return reach;
}
