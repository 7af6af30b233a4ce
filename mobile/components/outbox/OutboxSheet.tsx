import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { messageOf } from '@/lib/api/errors';
import { discardWrite } from '@/lib/outbox/sender';
import { sendNow } from '@/lib/sync';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';
import { OutboxEntry } from './OutboxEntry';

interface OutboxSheetProps {
  open: boolean;
  onClose: () => void;
  writes: QueuedWrite[];
  nowMs: number;
}

export function OutboxSheet({ open, onClose, writes, nowMs }: OutboxSheetProps): ReactElement {
  const attempt = useMutation({ mutationFn: sendNow, retry: false });
  const [discardingId, setDiscardingId] = useState<string>();
  // The question closes by itself if the write is sent meanwhile.
  const discarding = writes.find((write) => write.id === discardingId && isUnsent(write));

  const footer = writes.some(isUnsent) && (
    <>
      {attempt.error ? <Notice tone="error" message={messageOf(attempt.error)} /> : null}
      <Button label="Try now" loading={attempt.isPending} onPress={() => attempt.mutate()} />
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title="Outbox" footer={footer}>
      {writes.map((write) => (
        <OutboxEntry
          key={write.id}
          write={write}
          nowMs={nowMs}
          onRemove={() => (isUnsent(write) ? setDiscardingId(write.id) : void discardWrite(write))}
        />
      ))}
      <ConfirmDialog
        open={discarding !== undefined}
        title="Discard this?"
        message="The app stops trying to send it, and it cannot be brought back."
        confirmLabel="Discard for good"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => discarding && void discardWrite(discarding)}
        onClose={() => setDiscardingId(undefined)}
      />
    </Sheet>
  );
}
