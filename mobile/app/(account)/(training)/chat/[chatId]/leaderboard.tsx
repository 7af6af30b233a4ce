import { appPaths } from '@fitness/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, use } from 'react';
import { WeekPager } from '@/components/leaderboard/WeekPager';
import { Loaded } from '@/components/ui/loaded';
import { ChatIdContext } from '@/lib/chat/context';
import { useChatDetails } from '@/lib/hooks/chat/queries';

export default function LeaderboardScreen(): ReactElement {
  const chatId = use(ChatIdContext);
  const { week } = useLocalSearchParams<{ week?: string }>();
  const chat = useChatDetails(chatId);

  return (
    <Loaded query={chat}>
      {({ groupId }) =>
        groupId ? (
          <WeekPager groupId={groupId} week={week} onTurn={(next) => router.setParams({ week: next })} />
        ) : (
          <Redirect href={appPaths.chat(chatId)} />
        )
      }
    </Loaded>
  );
}
