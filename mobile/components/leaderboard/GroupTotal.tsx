import { type Leaderboard, groupTargetOf } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

export function GroupTotal({ table: { rows, finalAt } }: { table: Leaderboard }): ReactElement {
  const total = rows.reduce((sum, { checkIns }) => sum + checkIns, 0);
  const target = groupTargetOf(rows);
  const isMet = total > 0 && total >= target;
  return (
    <Card className="gap-2 py-3">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{isMet ? 'Crew target met' : 'Crew total'}</Text>
        <Text className="font-bold">
          {total} of {target}
        </Text>
      </View>
      <ProgressBar
        label="The crew’s check-ins against what the week asks of it"
        value={total}
        max={target}
        tone={isMet ? 'success' : 'primary'}
      />
      {total === 0 && (
        <Text variant="muted">
          {finalAt
            ? 'Nobody has scored yet. The first check-in takes the lead.'
            : 'Nobody scored, so there was no winner.'}
        </Text>
      )}
    </Card>
  );
}
