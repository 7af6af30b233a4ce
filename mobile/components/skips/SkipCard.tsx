import type { SkipRequest } from '@fitness/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentRequest, useIsMine, useSkipRequest } from '@/lib/hooks/skips/useSkipRequests';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { longDate } from '@/lib/wording/days';
import { expiryNote, endingOf, whoAsked } from '@/lib/wording/skips';
import { AskAgainButton } from './AskAgainButton';
import { SkipActions } from './SkipActions';
import { SkipOutlookPanel } from './SkipOutlookPanel';
import { SkipStatusBadge } from './SkipStatusBadge';

export function SkipCard({ request: given }: { request: SkipRequest }): ReactElement {
  const wasPending = given.status === 'pending';
  const { data } = useSkipRequest(given.id, wasPending);
  const request = useCurrentRequest(wasPending && data ? data.skipRequest : given);
  const isMine = useIsMine(request);
  const offsets = useTraining().data?.offsets;

  return (
    <Card role="article" aria-label={`Skip request for ${longDate(request.date)}`} className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon as={CalendarOff} tone="primary" size={16} />
          <Text variant="label" tone="primary" className="flex-1">
            Skip request
          </Text>
          <SkipStatusBadge status={request.status} />
        </View>
        <Text variant="heading">{longDate(request.date)}</Text>
        <Text variant="muted">{whoAsked(request, isMine)}</Text>
      </View>
      {request.reason ? <Text>“{request.reason}”</Text> : null}
      {request.status === 'pending' ? (
        <>
          {data?.outlook && <SkipOutlookPanel outlook={data.outlook} isMine={isMine} />}
          {offsets && (
            <View className="flex-row items-center gap-2">
              <Icon as={Hourglass} tone="muted" size={14} />
              <Text variant="caption" className="flex-1">
                {expiryNote(request, offsets)}
              </Text>
            </View>
          )}
        </>
      ) : (
        <Text
          variant="label"
          tone={request.status === 'approved' ? 'success' : 'default'}
          aria-live="polite"
          className="border-t border-border pt-3"
        >
          {endingOf(request, isMine)}
        </Text>
      )}
      {request.note ? (
        <View className="rounded-md bg-muted p-3">
          <Text variant="caption">{isMine ? 'Their note' : 'Your note'}</Text>
          <Text>“{request.note}”</Text>
        </View>
      ) : null}
      <SkipActions
        key={request.id}
        request={request}
        isMine={isMine}
        canApprove={data?.outlook?.skipsLeft !== 0}
      />
      {isMine && request.status !== 'pending' && <AskAgainButton request={request} />}
    </Card>
  );
}
