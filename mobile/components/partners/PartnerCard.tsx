import { type Partner, appPaths, counted } from '@fitness/core';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { weekScore } from '@/lib/wording/weeks';
import { badgeCount } from './usePartnersTabOptions';

function thisWeek({ paused, covered, week }: Partner): string {
  if (paused) return 'Paused';
  return covered ? 'On holiday' : `${weekScore(week)} this week`;
}

export function PartnerCard({ partner }: { partner: Partner }): ReactElement {
  const { displayName, avatarUrl, streak, unread, chatId } = partner;
  return (
    <ListRow
      title={displayName}
      subtitle={`${thisWeek(partner)}\n${streak > 0 ? `Streak: ${counted(streak, 'week')}` : 'No streak yet'}`}
      leading={<Avatar name={displayName} url={avatarUrl} size={44} />}
      trailing={unread > 0 && <Badge tone="primary" label={`${badgeCount(unread)} new`} />}
      onPress={() => router.push(appPaths.chat(chatId) as Href)}
      className="rounded-lg border border-border bg-card p-4"
    />
  );
}
