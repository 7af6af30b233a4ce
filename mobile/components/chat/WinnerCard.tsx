import { type Winner, appPaths, counted, formatDate, mondayOfWeek } from '@fitness/core';
import { router } from 'expo-router';
import { type ReactElement, use } from 'react';
import { MarkBadges } from '@/components/check-ins/MarkBadges';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ChatIdContext } from '@/lib/chat/context';
import { useMyId } from '@/stores/login';

export function WinnerCard({
  winner: { week, userId, displayName, checkIns, marks },
}: {
  winner: Winner;
}): ReactElement {
  const chatId = use(ChatIdContext);
  const isMine = useMyId() === userId;
  return (
    <Card
      onPress={() => router.navigate(appPaths.leaderboard(chatId, week))}
      className="gap-1 border-warning bg-warning-soft"
    >
      <Text className="text-lg font-bold">{isMine ? 'You' : displayName} won the week</Text>
      <Text variant="muted">
        {counted(checkIns, 'check-in')} in the week of {formatDate(mondayOfWeek(week), 'd MMM')}
      </Text>
      <MarkBadges marks={{ questioned: marks?.questioned, photosRemoved: marks?.photosRemoved }} />
      <Text variant="label" tone="warning" className="pt-1 font-semibold">
        See the final table
      </Text>
    </Card>
  );
}
