import { type RouteResponse, counted, formatSpan, mondayOfWeek, sundayOf } from '@fitness/core';
import Camera from 'lucide-react-native/icons/camera';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';

export function Challenge({
  week,
  goal,
  progress,
  contribution,
}: RouteResponse<'getChallenge'>): ReactElement {
  const monday = mondayOfWeek(week);
  const isReached = progress >= goal;
  return (
    <>
      <Card className="gap-3">
        <View>
          <Text variant="muted">{formatSpan({ start: monday, end: sundayOf(monday) })}</Text>
          <Text variant="title">{counted(goal, 'check-in')} together</Text>
        </View>
        <ProgressBar
          label="Community challenge"
          value={progress}
          max={goal}
          tone={isReached ? 'success' : 'primary'}
          className="h-3"
        />
        <Text variant="label" tone={isReached ? 'success' : 'default'}>
          {isReached ? 'Goal reached. Well done, everyone.' : `${counted(goal - progress, 'check-in')} to go`}
        </Text>
      </Card>
      <View className="flex-row gap-3">
        <StatTile label="Everyone" value={`${progress}/${goal}`} icon={Users} testID="challenge-progress" />
        <StatTile label="Your check-ins" value={contribution} icon={Camera} testID="contribution" />
      </View>
      <Text variant="muted">
        Everyone here works toward one goal, and each counted check-in adds one. A new challenge starts every
        Monday.
      </Text>
    </>
  );
}
