import { type DateString, type Week, isWithin, periodOf } from '@fitness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WeekStrip } from '@/components/days/WeekStrip';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { weekDates } from '@/lib/wording/days';
import { scoreNote, weekReason, weekScore } from '@/lib/wording/weeks';

const OUTCOME_BADGES = {
  qualified: { label: 'Counted', tone: 'success', icon: CircleCheck },
  open: { label: 'In progress', tone: 'primary', icon: Hourglass },
  paused: { label: 'Paused', icon: Pause },
  missed: { label: 'Not counted', icon: CircleMinus },
} as const;
const WARM_UP_BADGE = { label: 'Warm-up', icon: Sprout };
const UNSENT_BADGE = { label: 'Counts once sent', tone: 'primary', icon: CloudUpload } as const;

interface WeekCardProps {
  week: Week;
  /** A streak was running when it began. */
  hadStreak: boolean;
  today: DateString;
  /** It reaches its target only with a check-in that still waits on this device. */
  awaitsCheckIn: boolean;
}

export function WeekCard({ week, hadStreak, today, awaitsCheckIn }: WeekCardProps): ReactElement {
  const title = isWithin(today, periodOf(week.monday, 'week')) ? 'This week' : weekDates(week.monday, today);
  const badge = week.warmUp && week.outcome === 'missed' ? WARM_UP_BADGE : OUTCOME_BADGES[week.outcome];
  const reason = awaitsCheckIn ? 'Your last check-in is waiting to send.' : weekReason(week, hadStreak);
  return (
    <Card role="article" aria-label={title} className="mb-3 gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text className="grow font-semibold">{title}</Text>
        <Badge {...(awaitsCheckIn ? UNSENT_BADGE : badge)} className="self-center" />
        <Text className="font-bold">{weekScore(week)}</Text>
      </View>
      <WeekStrip week={week} today={today} size="compact" />
      <Text variant="muted">{[reason, scoreNote(week)].filter(Boolean).join(' ')}</Text>
    </Card>
  );
}
