import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import { Text } from '@/components/ui/text';
import { useCheckInsOn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { useTodaysSession } from '@/lib/hooks/check-ins/useTodaysSession';
import type { Training } from '@/lib/training';

/** Those that my week's card does not show. */
export function TodaysCheckIns({ training }: { training: Training }): ReactElement | null {
  const { pictured } = useTodaysSession(training);
  const checkIns = useCheckInsOn(training.today).data?.filter(({ id }) => id !== pictured?.id);
  if (!checkIns?.length) return null;
  return (
    <View className="gap-3 pt-2">
      <Text variant="heading">{pictured ? 'Also today' : 'Today'}</Text>
      {[...checkIns].reverse().map((checkIn) => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} />
      ))}
    </View>
  );
}
