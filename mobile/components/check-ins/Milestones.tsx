import { type DateString, MEDALS, type MedalCode, type Week } from '@fitness/core';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WeekStrip } from '@/components/days/WeekStrip';
import { MedalBadge } from '@/components/progress/MedalBadge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Moving } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { SPRING_IN } from '@/lib/theme/movements';
import { weekScore } from '@/lib/wording/weeks';

export function CompletedWeek({
  week,
  streak,
  today,
}: {
  week: Week;
  streak: number;
  today: DateString;
}): ReactElement {
  return (
    <Card className="gap-3 border-warning bg-warning-soft">
      <View className="flex-row items-center gap-3">
        <Moving movement={SPRING_IN}>
          <Icon as={Flame} tone="warning" size={56} strokeWidth={1.5} />
        </Moving>
        <View className="flex-1">
          <Text testID="result-streak" className="text-2xl font-bold">{`${streak}-week streak`}</Text>
          <Text testID="result-progress" variant="label" tone="warning">
            {`${weekScore(week)} · ${streak > 1 ? 'One more in a row' : 'Your streak has begun'}`}
          </Text>
        </View>
      </View>
      <WeekStrip week={week} today={today} size="compact" />
    </Card>
  );
}

/** Inside a button it is no alert, or the button would have no name. */
export function NewMedal({ code, inButton }: { code: MedalCode; inButton?: boolean }): ReactElement {
  const { name, criterion } = MEDALS[code];
  return (
    <Card
      role={inButton ? undefined : 'alert'}
      className="flex-row items-center gap-3 border-primary-text bg-primary-soft"
    >
      <Moving movement={SPRING_IN}>
        <MedalBadge code={code} earned />
      </Moving>
      <View className="flex-1">
        <Text variant="label" tone="primary" className="font-semibold">
          New medal
        </Text>
        <Text className="text-2xl font-bold">{name}</Text>
        <Text variant="muted" tone="default">
          {criterion}
        </Text>
      </View>
    </Card>
  );
}
