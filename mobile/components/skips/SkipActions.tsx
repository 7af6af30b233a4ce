import { type SkipRequest, appPaths, skipRoutes } from '@fitness/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { messageOf } from '@/lib/api/errors';
import { useDraft } from '@/lib/hooks/useDraft';
import { useWrite } from '@/lib/hooks/useWrite';
import { shareLink } from '@/lib/share-link';
import { longDate } from '@/lib/wording/days';
import { type QueuedWrite, isUnsent, useOutbox } from '@/stores/outbox';
import { showToast } from '@/stores/toasts';

const noteSchema = skipRoutes.decideSkip.body.pick({ note: true });

function DecisionButtons({
  onDecide,
}: {
  onDecide: (decision: 'approved' | 'declined', note?: string | null) => void;
}): ReactElement {
  const [isDeclining, setIsDeclining] = useState(false);
  const draft = useDraft(noteSchema, { note: '' });

  function decline(): void {
    const parsed = draft.check();
    if (parsed) onDecide('declined', parsed.note);
  }

  if (!isDeclining) {
    return (
      <View className="flex-row gap-2">
        <Button label="Decline" variant="outline" onPress={() => setIsDeclining(true)} className="flex-1" />
        <Button label="Approve" onPress={() => onDecide('approved')} className="flex-1" />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <TextField
        label="Note (optional)"
        multiline
        value={draft.values.note}
        error={draft.errors.note}
        onChangeText={(note) => draft.change({ note })}
      />
      <Button label="Decline request" variant="destructive" onPress={decline} />
      <Button label="Not now" variant="ghost" onPress={() => setIsDeclining(false)} />
    </View>
  );
}

/** Home drops a card once its request has ended, and would take the inline message with it. */
function announceRefusal(error: Error): void {
  showToast({ tone: 'error', message: messageOf(error) });
}

function actionOf(write: QueuedWrite): string {
  if (write.kind !== 'decideSkip') return 'withdrawal';
  return write.request.body.decision === 'approved' ? 'approval' : 'answer';
}

/** Stays mounted once the request has ended, so that whoever lost a race can read why. */
export function SkipActions({ request, isMine }: { request: SkipRequest; isMine: boolean }): ReactElement {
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
  const error = decision.error ?? withdrawal.error;
  const refusal = error ? messageOf(error) : queued?.status === 'refused' && queued.problem;
  const isPending = request.status === 'pending';
  const isSending = decision.isPending || withdrawal.isPending;
  const underWay = queued?.status === 'refused' ? undefined : queued;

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
      {isPending && !underWay && !isMine && (
        <DecisionButtons
          onDecide={(answer, note) =>
            decision.mutateAsync({ params, body: { decision: answer, note } }).catch(announceRefusal)
          }
        />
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
