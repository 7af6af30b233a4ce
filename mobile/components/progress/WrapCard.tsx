import { type DateString, type Wrap, counted } from '@fitness/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WeekStrip } from '@/components/days/WeekStrip';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { weekDates } from '@/lib/wording/days';
import { scoreNote, streakChange, weekReason, weekScore } from '@/lib/wording/weeks';

export function WrapCard({ wrap, today }: { wrap: Wrap; today: DateString }): ReactElement {
  const { week, streakAfter, topPlace, tips } = wrap;
  const title = weekDates(week.monday, today);
  return (
    <Card role="article" aria-label={title} className="gap-3">
      <Text variant="heading">{title}</Text>
      <WeekStrip week={week} today={today} size="compact" />
      <View>
        <ListRow
          icon={Dumbbell}
          title={`Sessions: ${weekScore(week)}`}
          subtitle={scoreNote(week) ?? weekReason(week, wrap.streakBefore > 0)}
        />
        <ListRow
          icon={Flame}
          title={`Streak: ${counted(streakAfter, 'week')}`}
          subtitle={streakChange(wrap)}
        />
        {topPlace && (
          <ListRow
            icon={MapPin}
            title={topPlace.name}
            subtitle={`Top place, with ${counted(topPlace.sessions, 'session')}`}
          />
        )}
      </View>
      <View role="list" aria-label="Tips" className="gap-2">
        {tips.map((tip) => (
          <View key={tip} role="listitem">
            <Notice icon={Lightbulb} message={tip} />
          </View>
        ))}
      </View>
    </Card>
  );
}
