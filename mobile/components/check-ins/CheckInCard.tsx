import { VERDICT_EXPLANATIONS, isVerified } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { useLargeText } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { checkInTime } from '@/lib/wording/check-ins';
import { CheckInBadges } from './CheckInBadges';
import { CheckInPhoto } from './CheckInPhoto';

interface CheckInCardProps {
  checkIn: ShownCheckIn;
  /** Unboxed, with the photo across the top. Otherwise it is a box with a thumbnail. */
  fullWidth?: boolean;
  onLongPress?: () => void;
}

export function CheckInCard({ checkIn, fullWidth, onLongPress }: CheckInCardProps): ReactElement {
  const stacked = useLargeText();
  // A second one that is queued still counts if the first lapses.
  const isKnownNotToCount =
    checkIn.outbox === 'unsent' ? !isVerified(checkIn.verdict) : checkIn.verdict !== 'counted';
  const details = (
    <>
      <View className={cn(fullWidth && 'flex-row flex-wrap items-baseline gap-x-2')}>
        <Text className="max-w-full font-semibold">{checkIn.placeName}</Text>
        <Text variant="muted">{checkInTime(checkIn)}</Text>
      </View>
      <CheckInBadges checkIn={checkIn} />
      {isKnownNotToCount && <Text variant="muted">{VERDICT_EXPLANATIONS[checkIn.verdict]}</Text>}
    </>
  );

  if (fullWidth) {
    return (
      <View role="article" className="gap-2">
        {/* The key keeps a list from handing one photo's state to the next. */}
        <CheckInPhoto
          key={checkIn.id}
          checkIn={checkIn}
          size="full"
          onLongPress={onLongPress}
          className="aspect-square w-full rounded-xl"
        />
        {details}
      </View>
    );
  }
  return (
    <Card role="article" className={stacked ? 'gap-3 p-3' : 'flex-row gap-3 p-3'}>
      <CheckInPhoto checkIn={checkIn} size="thumbnail" className="h-28 w-24" />
      <View className={stacked ? 'gap-2' : 'flex-1 gap-2'}>{details}</View>
    </Card>
  );
}
