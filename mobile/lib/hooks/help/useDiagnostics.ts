import { SECOND_MS } from '@fitness/core';
import Constants from 'expo-constants';
import { systemName } from '@/lib/device/system-name';
import { useMe } from '@/lib/hooks/account/useMe';
import { usePhoneZone } from '@/lib/hooks/zones/usePhoneZone';
import { useClock } from '@/stores/clock';
import { isOnline, useConnection } from '@/stores/connection';
import { isUnsent, useOutbox } from '@/stores/outbox';

const UNKNOWN = 'Unknown';

/** What goes with a help message, exactly as it is shown. Never a token or a coordinate. */
export function useDiagnostics(): Record<string, string> {
  const online = useConnection(isOnline);
  const unsentCount = useOutbox(({ writes }) => writes.filter(isUnsent).length);
  const skewS = useClock(({ skewMs }) => Math.round(skewMs / SECOND_MS));
  return {
    'App version': Constants.expoConfig?.version ?? UNKNOWN,
    System: systemName(),
    'Account’s time zone': useMe().data?.timezone ?? UNKNOWN,
    'Phone’s time zone': usePhoneZone() ?? UNKNOWN,
    'Clock difference': `${skewS} s`,
    Connection: online ? 'Online' : 'Offline',
    'Unsent changes': String(unsentCount),
  };
}
