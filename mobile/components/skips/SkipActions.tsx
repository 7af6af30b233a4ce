import { type SkipRequest, appPaths } from '@fitness/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { errorTextOf, isRefusal } from '@/lib/api/errors';
import { useDecideSkip, useWithdrawSkip } from '@/lib/hooks/skips/writes';
import { shareLink } from '@/lib/share/share-link';
import { longDate } from '@/lib/wording/days';
import { lateRefusalOf, queuedActionOf } from '@/lib/wording/skips';
import { returnToChatDraft } from '@/stores/chat-drafts';
import { isUnsent, useOutbox } from '@/stores/outbox';
import { showToast } from '@/stores/toasts';
import { DecisionButtons } from './DecisionButtons';

/** Moves the note of a refused decision to the chat's draft, and returns what to tell its author. */
function recoverFrom(error: Error, { chatId }: SkipRequest, note?: string | null): string {
  if (!note || !chatId || !isRefusal(error)) return errorTextOf(error);
  returnToChatDraft(chatId, note);
  return `${errorTextOf(error)} Your note is kept as a draft in the chat.`;
}

interface SkipActionsProps {
  request: SkipRequest;
  isMine: boolean;
  canApprove: boolean;
}

/** Stays mounted once the request has ended, so that whoever lost a race can read why. */
export function SkipActions({ request, isMine, canApprove }: SkipActionsProps): ReactElement {
  const decision = useDecideSkip();
  const withdrawal = useWithdrawSkip();
  const params = { id: request.id };
  const queued = useOutbox(({ writes }) =>
    writes.findLast(
      (write) =>
        (write.kind === 'decideSkip' || write.kind === 'withdrawSkip') &&
        write.request.params.id === request.id,
    ),
  );
  const [failure, setFailure] = useState<string>();
  const refusal = withdrawal.error ? errorTextOf(withdrawal.error) : (failure ?? lateRefusalOf(queued));
  const isPending = request.status === 'pending';
  const isSending = decision.isPending || withdrawal.isPending;
  const underWay = queued?.status === 'refused' ? undefined : queued;

  function decide(answer: 'approved' | 'declined', note?: string | null): void {
    const confirmation = `You ${answer} ${request.userName}’s skip`;
    setFailure(undefined);
    decision.mutateAsync({ params, body: { decision: answer, note } }).then(
      ({ sent }) => sent && showToast({ tone: 'success', message: confirmation }),
      (error: Error) => setFailure(recoverFrom(error, request, note)),
    );
  }

  return (
    <>
      {refusal ? <Notice tone="error" message={refusal} /> : null}
      {isPending && underWay && (
        <Notice
          message={
            isUnsent(underWay) && !isSending
              ? `Your ${queuedActionOf(underWay)} is saved on this phone. It counts if it reaches the server before the request expires.`
              : `Sending your ${queuedActionOf(underWay)}…`
          }
        />
      )}
      {isPending && !isMine && (
        <DecisionButtons canApprove={canApprove} hidden={underWay !== undefined} onDecide={decide} />
      )}
      {isPending && !underWay && isMine && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Withdraw"
            variant="outline"
            onPress={() => withdrawal.mutate({ params })}
            className="grow"
          />
          <Button
            label="Share link"
            icon={Share2}
            variant="secondary"
            onPress={() =>
              void shareLink(
                appPaths.skipRequest(request.id),
                `Can you excuse ${longDate(request.date)} for me?`,
              )
            }
            className="grow"
          />
        </View>
      )}
    </>
  );
}
