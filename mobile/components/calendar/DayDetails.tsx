import type { CalendarDay, DateString } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import { AskToSkipButton } from '@/components/skips/AskToSkipButton';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useCheckInsOn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { useUnsentSessionDates } from '@/lib/hooks/training/useTraining';
import { dayMeaning, longDate } from '@/lib/wording/days';

function DayCheckIns({ date }: { date: DateString }): ReactElement {
  const query = useCheckInsOn(date);
  return (
    <Loaded query={query}>
      {(checkIns) => (
        <View className="gap-3">
          {checkIns.map((checkIn) => (
            <CheckInCard key={checkIn.id} checkIn={checkIn} />
          ))}
        </View>
      )}
    </Loaded>
  );
}

interface DayDetailsProps {
  date: DateString;
  day: CalendarDay | undefined;
  today: DateString;
}

export function DayDetails({ date, day, today }: DayDetailsProps): ReactElement {
  const isUnsent = useUnsentSessionDates().includes(date);
  return (
    <View className="gap-3">
      <View>
        <Text variant="heading">{longDate(date)}</Text>
        {day && <Text variant="muted">{dayMeaning(day, isUnsent)}</Text>}
      </View>
      <AskToSkipButton label="Ask to skip this day" date={date} />
      {/* After a move west, a day that is done can still lie ahead. */}
      {(date <= today || day?.state === 'done') && <DayCheckIns date={date} />}
    </View>
  );
}
