import type { SkipRequest } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { longDate } from '@/lib/wording/days';
import { SkipStatusBadge } from './SkipStatusBadge';
import { useCurrentRequest, useIsMine } from './useSkipRequests';
import { whoAsked } from './wording';

export function SkipRow({ request }: { request: SkipRequest }): ReactElement {
  const { status } = useCurrentRequest(request);
  const isMine = useIsMine(request);
  return (
    <ListRow
      title={longDate(request.date)}
      subtitle={whoAsked(request, isMine)}
      trailing={<SkipStatusBadge status={status} />}
      onPress={() => router.push(`/skips/${request.id}`)}
      className="border-b border-border"
    />
  );
}
