import { type SkipRequest, appPaths } from '@fitness/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isRefusal, messageOf } from '@/lib/api/errors';
import { useWrite } from '@/lib/hooks/useWrite';
import { shareLink } from '@/lib/share/share-link';
import { longDate } from '@/lib/wording/days';
import { returnToChatDraft } from '@/stores/chat-drafts';
import { type QueuedWrite, isUnsent, useOutbox } from '@/stores/outbox';
import { showToast } from '@/stores/toasts';
import { DecisionButtons } from './DecisionButtons';

/** The weekly cap is the one refusal that leaves a request pending. */
const meansItEnded = (error: Error): boolean => isRefusal(error) && error.code !== 'skip-no-skips-left';

/** Moves the note of a refused decision to the chat's draft, and returns what to tell its author. */
function recoverFrom(error: Error, { chatId }: SkipRequest, note?: string | null): string {
  if (!note || !chatId || !isRefusal(error)) return messageOf(error);
  returnToChatDraft(chatId, note);
  return `${messageOf(error)} Your note is kept as a draft in the chat.`;
}

/** Why a write that waited in the outbox was refused, with the note that it carried. */
function lateRefusalOf(write: QueuedWrite | undefined): string | undefined {
  if (write?.status !== 'refused') return undefined;
  const note = write.kind === 'decideSkip' && write.request.body.note;
  return note ? `${write.problem} Your note was not sent: “${note}”` : write.problem;
}

function actionOf(write: QueuedWrite): string {
  if (write.kind !== 'decideSkip') return 'withdrawal';
  return write.request.body.decision === 'approved' ? 'approval' : 'answer';
}

interface SkipActionsProps {
  request: SkipRequest;
  isMine: boolean;
  canApprove: boolean;
  /** The card goes when its request ends, so a toast has to say why it did. */
  onlyWhilePending?: boolean;
}

/** Stays mounted once the request has ended, so that whoever lost a race can read why. */
export function SkipActions({
  request,
  isMine,
  canApprove,
  onlyWhilePending,
}: SkipActionsProps): ReactElement {
  const decision = useWrite('decideSkip');
  const withdrawal = useWrite('withdrawSkip');
  const params = { id: request.id };
  const queued = useOutbox(({ writes }) =>
    writes.findLast(
      (write) =>
        (write.kind === 'decideSkip' || write.kind === 'withdrawSkip') &&
        write.request.params.id === request.id,
    ),
  );
  const [failure, setFailure] = useState<string>();
  const refusal = withdrawal.error ? messageOf(withdrawal.error) : (failure ?? lateRefusalOf(queued));
  const isPending = request.status === 'pending';
  const isSending = decision.isPending || withdrawal.isPending;
  const underWay = queued?.status === 'refused' ? undefined : queued;

  function decide(answer: 'approved' | 'declined', note?: string | null): void {
    const confirmation = `You ${answer} ${request.userName}’s skip`;
    setFailure(undefined);
    decision.mutateAsync({ params, body: { decision: answer, note } }).then(
      ({ sent }) => sent && showToast({ tone: 'success', message: confirmation }),
      (error: Error) => {
        const message = recoverFrom(error, request, note);
        if (onlyWhilePending && meansItEnded(error)) showToast({ tone: 'error', message });
        else setFailure(message);
      },
    );
  }

  return (
    <>
      {refusal ? <Notice tone="error" message={refusal} /> : null}
      {isPending && underWay && (
        <Notice
          message={
            isUnsent(underWay) && !isSending
              ? `Your ${actionOf(underWay)} is saved on this phone. It counts if it reaches the server before the request expires.`
              : `Sending your ${actionOf(underWay)}…`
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
