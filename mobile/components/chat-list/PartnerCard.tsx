import { type Partner, counted } from '@fitness/core';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { NudgeButton } from '@/components/partners/NudgeButton';
import { PartnerMenu } from '@/components/partners/PartnerMenu';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { useAsKnown } from '@/lib/hooks/partners/useAsKnown';
import { usePendingSkips } from '@/lib/hooks/skips/useSkipRequests';
import { partnerWeek } from '@/lib/wording/weeks';
import { ChatCard } from './ChatCard';

export function PartnerCard({ partner: stored }: { partner: Partner }): ReactElement {
  const partner = useAsKnown()(stored);
  const { userId, displayName, avatarUrl, streak, week } = partner;
  const isWaiting = usePendingSkips().received.some((request) => request.userId === userId);
  return (
    <ChatCard
      title={displayName}
      chat={partner}
      picture={<Avatar id={userId} name={displayName} url={avatarUrl} size={44} />}
      corner={<PartnerMenu partner={partner} />}
      action={<NudgeButton partner={partner} className="mx-4 mb-4" />}
      badges={
        <>
          <Badge icon={Flame} label={streak > 0 ? `Streak: ${counted(streak, 'week')}` : 'No streak yet'} />
          <Badge tone={week.outcome === 'qualified' ? 'success' : 'muted'} label={partnerWeek(partner)} />
          {isWaiting && <Badge tone="warning" icon={Clock} label="Skip request to decide" />}
        </>
      }
    />
  );
}
