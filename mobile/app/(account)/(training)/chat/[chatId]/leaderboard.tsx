import { appPaths } from '@fitness/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, use } from 'react';
import { Loaded } from '@/components/Loaded';
import { WeekPager } from '@/components/leaderboard/WeekPager';
import { ChatIdContext } from '@/lib/chat/context';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function LeaderboardScreen(): ReactElement {
  const chatId = use(ChatIdContext);
  const { week } = useLocalSearchParams<{ week?: string }>();
  const chat = useRouteQuery('getChat', { params: { chatId } });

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
