import { VERDICT_EXPLANATIONS, isVerified } from '@fitness/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import type { QuestionableCard } from '@/lib/hooks/check-ins/useCheckInAction';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { useLargeText } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { checkInTime, visitLabel } from '@/lib/wording/check-ins';
import { CheckInBadges } from './CheckInBadges';
import { CheckInMenu } from './CheckInMenu';
import { CheckInPhoto } from './CheckInPhoto';
import { QuestionNote } from './QuestionNote';

interface CheckInCardProps {
  checkIn: ShownCheckIn;
  /** Its message in the open chat. */
  card?: QuestionableCard | null;
  /** Unboxed, with the photo across the top. Otherwise it is a box with a thumbnail and its own menu. */
  fullWidth?: boolean;
  /** Leaves out its own menu. */
  inMenu?: boolean;
  onLongPress?: () => void;
}

function Withdrawn({ checkIn }: { checkIn: ShownCheckIn }): ReactElement {
  return (
    <View role="article" className="flex-row items-center gap-3 rounded-lg bg-muted p-3">
      <Icon as={CircleX} tone="muted" size={20} />
      <View className="flex-1">
        <Text className="font-semibold">Withdrawn</Text>
        <Text variant="muted">{`${checkIn.placeName} · ${checkInTime(checkIn)}`}</Text>
      </View>
    </View>
  );
}

export function CheckInCard({
  checkIn,
  card,
  fullWidth,
  inMenu,
  onLongPress,
}: CheckInCardProps): ReactElement {
  const stacked = useLargeText();
  const { id, verdict, outbox, caption } = checkIn;
  if (verdict === 'withdrawn') return <Withdrawn checkIn={checkIn} />;

  // A second one that is queued still counts if the first lapses.
  const isKnownNotToCount = outbox === 'unsent' ? !isVerified(verdict) : verdict !== 'counted';
  const details = (
    <>
      <View className={fullWidth ? 'flex-row flex-wrap items-baseline gap-x-2' : 'pr-8'}>
        <Text className="max-w-full font-semibold">{checkIn.placeName}</Text>
        <Text variant="muted">
          {[checkInTime(checkIn), visitLabel(checkIn)].filter(Boolean).join(fullWidth ? ' · ' : '\n')}
        </Text>
      </View>
      <CheckInBadges checkIn={checkIn} />
      {isKnownNotToCount && <Text variant="muted">{VERDICT_EXPLANATIONS[verdict]}</Text>}
    </>
  );
  const words = caption ? <LinkedText>{caption}</LinkedText> : null;
  const questions = card?.questionedBy.length ? (
    <QuestionNote checkIn={checkIn} askerIds={card.questionedBy} />
  ) : null;

  if (fullWidth) {
    return (
      <View role="article" className="gap-2">
        {/* The key keeps a list from handing one photo's state to the next. */}
        <CheckInPhoto
          key={id}
          checkIn={checkIn}
          size="full"
          onLongPress={onLongPress}
          className={cn('w-full rounded-xl', checkIn.photoKey ? 'aspect-square' : 'min-h-24')}
        />
        {words}
        {details}
        {questions}
      </View>
    );
  }
  return (
    <Card role="article" className="gap-3 p-3">
      <View className={cn('gap-3', !stacked && 'flex-row')}>
        <CheckInPhoto checkIn={checkIn} size="thumbnail" className="h-28 w-24" />
        <View className={cn('gap-2', !stacked && 'flex-1')}>{details}</View>
      </View>
      {words}
      {questions}
      {!inMenu && (
        <CheckInMenu checkIn={checkIn} card={card} tone="muted" className="absolute right-0.5 top-0.5" />
      )}
    </Card>
  );
}
