import { isVerified } from '@fitness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Globe from 'lucide-react-native/icons/globe';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';

function VerdictBadge({ verdict }: Pick<ShownCheckIn, 'verdict'>): ReactElement {
  if (verdict === 'counted') return <Badge label="Counted" tone="success" icon={CircleCheck} />;
  if (isVerified(verdict)) return <Badge label="Not counted" icon={CircleMinus} />;
  return <Badge label="Not verified" tone="warning" icon={TriangleAlert} />;
}

export function CheckInBadges({ checkIn }: { checkIn: ShownCheckIn }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {checkIn.outbox === 'unsent' ? (
        <Badge label="Waiting to send" tone="primary" icon={CloudUpload} />
      ) : (
        <VerdictBadge verdict={checkIn.verdict} />
      )}
      {!checkIn.atSavedPlace && <Badge label="Unregistered place" icon={MapPinOff} />}
      {checkIn.newPlace && <Badge label="New place" icon={MapPinPlus} />}
      {checkIn.sentLate && <Badge label="Sent late" icon={Clock} />}
      {checkIn.fromBrowser && <Badge label="From a browser" icon={Globe} />}
    </View>
  );
}
