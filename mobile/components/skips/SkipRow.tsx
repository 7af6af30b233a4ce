import { type SkipRequest, formatDate } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { SkipStatusBadge } from './SkipStatusBadge';
import { useCurrentRequest, useIsMine } from './useSkipRequests';
import { whoAsked } from './wording';

export function SkipRow({ request }: { request: SkipRequest }): ReactElement {
  const { status } = useCurrentRequest(request);
  const isMine = useIsMine(request);
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(request.date)}, ${whoAsked(request, isMine)}, ${status}`}
      onPress={() => router.push(`/skips/${request.id}`)}
      className="flex-row items-center gap-3 border-b border-border py-3 active:opacity-60"
    >
      <Avatar name={isMine ? request.partnerName : request.userName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text className="font-semibold">{formatDate(request.date)}</Text>
          <SkipStatusBadge status={status} />
        </View>
        <Text variant="muted">{whoAsked(request, isMine)}</Text>
      </View>
    </Pressable>
  );
}
