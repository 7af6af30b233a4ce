import { type DateString, FORMER_PARTNER, type SkipRequest, appPaths, formatDate } from '@fitness/core';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { usePartner } from '@/lib/hooks/partners/queries';
import { useCurrentRequest, useIsMine } from '@/lib/hooks/skips/useSkipRequests';
import { whoAsked } from '@/lib/wording/skips';
import { SkipStatusBadge } from './SkipStatusBadge';

interface RowContentProps {
  date: DateString;
  avatar: ReactElement;
  badge: ReactElement;
  caption: string;
}

function RowContent({ date, avatar, badge, caption }: RowContentProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-b border-border py-3">
      {avatar}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text className="font-semibold">{formatDate(date)}</Text>
          {badge}
        </View>
        <Text variant="muted">{caption}</Text>
      </View>
    </View>
  );
}

export function SkipRow({ request }: { request: SkipRequest }): ReactElement {
  const { status } = useCurrentRequest(request);
  const isMine = useIsMine(request);
  const other = usePartner(isMine ? request.partnerId : request.userId);
  // A request from an ended partnership names nobody, even if the two have paired again.
  const shown = request.chatId ? other : undefined;
  const name = isMine ? request.partnerName : request.userName;
  return (
    <SingleTap
      role="button"
      aria-label={`${formatDate(request.date)}, ${whoAsked(request, isMine)}, ${status}`}
      onPress={() => router.push(appPaths.skipRequest(request.id))}
      className="active:opacity-60"
    >
      <RowContent
        date={request.date}
        avatar={
          <Avatar id={shown?.userId} name={name === FORMER_PARTNER ? '?' : name} url={shown?.avatarUrl} />
        }
        badge={<SkipStatusBadge status={status} />}
        caption={whoAsked(request, isMine)}
      />
    </SingleTap>
  );
}

/** A request that is still in the outbox, so it has no screen to open. */
export function QueuedSkipRow({ date, partnerId }: { date: DateString; partnerId: string }): ReactElement {
  const partner = usePartner(partnerId);
  return (
    <RowContent
      date={date}
      avatar={<Avatar id={partner?.userId} name={partner?.displayName ?? '?'} url={partner?.avatarUrl} />}
      badge={<Badge label="Waiting to send" icon={CloudUpload} />}
      caption={`A skip for ${partner?.displayName ?? 'your partner'} to decide`}
    />
  );
}
