import { VERDICT_EXPLANATIONS, isVerified } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { useLargeText } from '@/lib/theme/text-size';
import { checkInTime } from '@/lib/wording/check-ins';
import { CheckInBadges } from './CheckInBadges';
import { CheckInPhoto } from './CheckInPhoto';

export function CheckInCard({ checkIn }: { checkIn: ShownCheckIn }): ReactElement {
  const stacked = useLargeText();
  // A second one that is queued still counts if the first lapses.
  const isKnownNotToCount =
    checkIn.outbox === 'unsent' ? !isVerified(checkIn.verdict) : checkIn.verdict !== 'counted';
  return (
    <Card role="article" className={stacked ? 'gap-3 p-3' : 'flex-row gap-3 p-3'}>
      <CheckInPhoto checkIn={checkIn} size="thumbnail" className="h-28 w-24" />
      <View className={stacked ? 'gap-2' : 'flex-1 gap-2'}>
        <View>
          <Text className="font-semibold">{checkIn.placeName}</Text>
          <Text variant="muted">{checkInTime(checkIn)}</Text>
        </View>
        <CheckInBadges checkIn={checkIn} />
        {isKnownNotToCount && <Text variant="muted">{VERDICT_EXPLANATIONS[checkIn.verdict]}</Text>}
      </View>
    </Card>
  );
}
