import type { DeviceReach } from '@/lib/wording/delivery';

export function useDeviceReach(): DeviceReach | undefined {
  return 'browser';
}
