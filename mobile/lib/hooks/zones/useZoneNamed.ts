import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { type Zone, phoneZoneNamed } from '@/lib/zones';
import { usePhoneZone } from './usePhoneZone';

/** A zone that is the phone's, or was picked from the list. It fetches nothing. */
export function useZoneNamed(name: string): Zone | undefined {
  const listed = useApiQuery('listTimezones', {}, { enabled: false }).data?.timezones;
  return usePhoneZone() === name ? phoneZoneNamed(name) : listed?.find((zone) => zone.name === name);
}
