import { type Partner, appPaths, counted } from '@fitness/core';
import { type Href, router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { usePendingSkips } from '@/components/skips/useSkipRequests';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { summaryOf } from '@/lib/chat/posts';
import { weekScore } from '@/lib/wording/weeks';
import { PartnerMenu } from './PartnerMenu';
import { badgeCount } from './usePartnersTabOptions';

function thisWeek({ paused, covered, week }: Partner): string {
  if (paused) return 'Paused';
  return covered ? 'On holiday' : `${weekScore(week)} this week`;
}

function latestWords({ lastMessage, userId }: Partner): string {
  if (!lastMessage) return 'No messages yet';
  return `${lastMessage.senderId === userId ? '' : 'You: '}${summaryOf(lastMessage)}`;
}

export function PartnerCard({ partner }: { partner: Partner }): ReactElement {
  const { userId, displayName, avatarUrl, streak, week, unread, chatId } = partner;
  const isWaiting = usePendingSkips().received.some((request) => request.userId === userId);
  return (
    <Card className="p-0">
      <Pressable
        role="button"
        onPress={() => router.push(appPaths.chat(chatId) as Href)}
        className="gap-3 p-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-3 pr-8">
          <Avatar name={displayName} url={avatarUrl} size={44} />
          <View className="flex-1">
            <Text numberOfLines={2} className="font-semibold">
              {displayName}
            </Text>
            <Text variant="muted" tone={unread > 0 ? 'default' : 'muted'} numberOfLines={1}>
              {latestWords(partner)}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Badge icon={Flame} label={streak > 0 ? `Streak: ${counted(streak, 'week')}` : 'No streak yet'} />
          <Badge tone={week.outcome === 'qualified' ? 'success' : 'muted'} label={thisWeek(partner)} />
          {unread > 0 && <Badge tone="primary" label={`${badgeCount(unread)} new`} />}
          {isWaiting && <Badge tone="warning" icon={Clock} label="Skip request to decide" />}
        </View>
      </Pressable>
      <View className="absolute right-1 top-4">
        <PartnerMenu partner={partner} />
      </View>
    </Card>
  );
}
