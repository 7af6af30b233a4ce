import type { Leaderboard } from '@fitness/core';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { useNow } from '@/lib/hooks/time/useNow';
import { timeLeft } from '@/lib/wording/leaderboard';
import { ScoringRules } from './ScoringRules';

/** How far the week has got. */
export function WeekStatus({ table: { finalAt, endsAt } }: { table: Leaderboard }): ReactElement {
  const leftMs = Date.parse(endsAt) - useNow();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        {finalAt && leftMs > 0 && <Badge label={timeLeft(leftMs)} tone="primary" icon={Clock} />}
        {finalAt ? <Badge label="Provisional" /> : <Badge label="Final" tone="success" icon={Flag} />}
      </View>
      <ScoringRules />
    </View>
  );
}
