import { isVerified } from '@fitness/core';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';

type Exception = ComponentProps<typeof Badge>;

function exceptionsOf({ outbox, verdict, atSavedPlace, newPlace }: ShownCheckIn): Exception[] {
  const exceptions: Exception[] = [];
  if (outbox === 'unsent') exceptions.push({ label: 'Waiting to send', tone: 'primary', icon: CloudUpload });
  else if (!isVerified(verdict))
    exceptions.push({ label: 'Not verified', tone: 'warning', icon: TriangleAlert });
  else if (verdict !== 'counted') exceptions.push({ label: 'Not counted', icon: CircleMinus });
  if (!atSavedPlace) exceptions.push({ label: 'Unregistered place', icon: MapPinOff });
  if (newPlace) exceptions.push({ label: 'New place', icon: MapPinPlus });
  return exceptions;
}

/** An ordinary check-in has none, so that these are noticed. The photo viewer has the other details. */
export function CheckInBadges({ checkIn }: { checkIn: ShownCheckIn }): ReactElement | null {
  const exceptions = exceptionsOf(checkIn);
  if (exceptions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {exceptions.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
