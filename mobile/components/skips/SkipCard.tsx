import type { SkipRequest } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { useTraining } from '@/lib/hooks/useTraining';
import { longDate } from '@/lib/wording/days';
import { AskToSkipButton } from './AskToSkipButton';
import { SkipActions } from './SkipActions';
import { SkipOutlookPanel } from './SkipOutlookPanel';
import { SkipStatusBadge } from './SkipStatusBadge';
import { useCurrentRequest, useIsMine } from './useSkipRequests';
import { deadlineOf, endingOf, whoAsked } from './wording';

export function SkipCard({ request: given }: { request: SkipRequest }): ReactElement {
  const wasPending = given.status === 'pending';
  const { data } = useRouteQuery('getSkipRequest', { params: { id: given.id } }, { enabled: wasPending });
  const request = useCurrentRequest(wasPending && data ? data.skipRequest : given);
  const isMine = useIsMine(request);
  const offsets = useTraining().data?.offsets;

  return (
    <Card role="article" aria-label={`Skip request for ${longDate(request.date)}`} className="gap-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="muted">{whoAsked(request, isMine)} to excuse</Text>
          <Text variant="heading">{longDate(request.date)}</Text>
        </View>
        <SkipStatusBadge status={request.status} />
      </View>
      {request.reason ? <Text>“{request.reason}”</Text> : null}
      {request.status === 'pending' ? (
        <>
          {data?.outlook && <SkipOutlookPanel outlook={data.outlook} isMine={isMine} />}
          {offsets && <Text variant="muted">{deadlineOf(request, offsets)}</Text>}
        </>
      ) : (
        <Text variant="muted" aria-live="polite">
          {endingOf(request, isMine)}
        </Text>
      )}
      {request.note ? (
        <Text>
          {isMine ? request.partnerName : 'You'}: “{request.note}”
        </Text>
      ) : null}
      <SkipActions key={request.id} request={request} isMine={isMine} />
      {isMine && request.status !== 'pending' && <AskToSkipButton label="Ask again" date={request.date} />}
    </Card>
  );
}
