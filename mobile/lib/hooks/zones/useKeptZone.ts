import { useMyId } from '@/stores/login';
import { useZoneOffer } from '@/stores/zone-offer';
import { usePhoneZone } from './usePhoneZone';

interface KeptZone {
  isKept(timezone: string): boolean;
  keep(timezone: string): void;
}

/** A zone that was chosen over the phone's own is not questioned again until the phone's changes. */
export function useKeptZone(): KeptZone {
  const myId = useMyId();
  const phoneZone = usePhoneZone();
  const declined = useZoneOffer((state) => state.declined);
  const offerFor = (timezone: string): string => [myId, timezone, phoneZone].join(' ');
  return {
    isKept: (timezone) => offerFor(timezone) === declined,
    keep: (timezone) => void useZoneOffer.setState({ declined: offerFor(timezone) }),
  };
}
