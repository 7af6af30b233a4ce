import { VERDICT_EXPLANATIONS } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ShownCheckIn } from '@/lib/hooks/useCheckInsOn';
import { CheckInBadges } from './CheckInBadges';
import { CheckInPhoto } from './CheckInPhoto';

export function CheckInCard({ checkIn }: { checkIn: ShownCheckIn }): ReactElement {
  return (
    <Card role="article" className="flex-row gap-3 p-3">
      <CheckInPhoto checkIn={checkIn} size="thumbnail" className="h-28 w-24" />
      <View className="flex-1 gap-2">
        <View>
          <Text className="font-semibold">{checkIn.placeName}</Text>
          <Text variant="muted">{checkIn.localTime}</Text>
        </View>
        <CheckInBadges checkIn={checkIn} />
        {checkIn.verdict !== 'counted' && (
          <Text variant="muted">{VERDICT_EXPLANATIONS[checkIn.verdict]}</Text>
        )}
      </View>
    </Card>
  );
}
