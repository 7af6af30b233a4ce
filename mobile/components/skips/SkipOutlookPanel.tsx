import { type RouteResponse, counted } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { approvalEffect } from '@/lib/wording/skips';
import { weekScore } from '@/lib/wording/weeks';

interface SkipOutlookPanelProps {
  outlook: NonNullable<RouteResponse<'getSkipRequest'>['outlook']>;
  isMine: boolean;
}

export function SkipOutlookPanel({ outlook, isMine }: SkipOutlookPanelProps): ReactElement {
  const figures = [
    { label: outlook.laterWeek ? 'That week' : 'This week', value: weekScore(outlook.week) },
    { label: 'Streak', value: counted(outlook.streak, 'week') },
    { label: 'Last 4 weeks', value: counted(outlook.skipsInLastFourWeeks, 'skip') },
  ];
  return (
    <View className="gap-2 rounded-md bg-muted p-3">
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {figures.map(({ label, value }) => (
          <View accessible key={label}>
            <Text variant="caption">{label}</Text>
            <Text className="font-semibold">{value}</Text>
          </View>
        ))}
      </View>
      <Text variant="label" tone={outlook.skipsLeft > 0 ? 'primary' : 'default'}>
        {approvalEffect(outlook, isMine ? 'your' : 'their')}
      </Text>
    </View>
  );
}
