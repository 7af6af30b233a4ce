import type { DateString } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import { Text } from '@/components/ui/text';
import { useCheckInsOn } from '@/lib/hooks/check-ins/useCheckInsOn';

export function TodaysCheckIns({ today }: { today: DateString }): ReactElement | null {
  const checkIns = useCheckInsOn(today).data;
  if (!checkIns?.length) return null;
  return (
    <View className="gap-3 pt-2">
      <Text variant="heading">Today</Text>
      {[...checkIns].reverse().map((checkIn) => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} />
      ))}
    </View>
  );
}
