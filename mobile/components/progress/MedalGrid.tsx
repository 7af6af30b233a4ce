import { MEDALS, type Medal } from '@fitness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { MedalBadge } from './MedalBadge';

function MedalCard({ code, progress, earnedAt }: Medal): ReactElement {
  const { name, criterion, goal } = MEDALS[code];
  return (
    <Card role="article" aria-label={name} className="grow items-center gap-2 p-3">
      <MedalBadge code={code} earned={earnedAt !== null} />
      <View className="grow">
        <Text className="text-center font-semibold">{name}</Text>
        <Text variant="muted" className="text-center">
          {criterion}
        </Text>
      </View>
      {earnedAt ? (
        <Badge label="Earned" tone="success" icon={CircleCheck} className="self-center" />
      ) : (
        <>
          <ProgressBar label={`Progress to ${name}`} value={progress} max={goal} className="self-stretch" />
          <Badge label={`Locked · ${progress}/${goal}`} icon={Lock} className="self-center" />
        </>
      )}
    </Card>
  );
}

export function MedalGrid({ medals }: { medals: Medal[] }): ReactElement {
  const earned = medals.filter(({ earnedAt }) => earnedAt).length;
  return (
    <>
      <View>
        <Text variant="heading">
          {earned} of {medals.length} earned
        </Text>
        <Text variant="muted">
          {earned > 0
            ? 'A medal is yours to keep, even if a streak ends.'
            : 'A check-in that counts earns your first.'}
        </Text>
      </View>
      <View className="-m-1.5 flex-row flex-wrap">
        {medals.map((medal) => (
          <View key={medal.code} className="w-1/2 p-1.5">
            <MedalCard {...medal} />
          </View>
        ))}
      </View>
    </>
  );
}
