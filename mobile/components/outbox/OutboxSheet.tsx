import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { errorTextOf } from '@/lib/api/errors';
import { useSendNow } from '@/lib/hooks/outbox/writes';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';
import { OutboxEntry } from './OutboxEntry';

interface OutboxSheetProps {
  open: boolean;
  onClose: () => void;
  writes: QueuedWrite[];
}

export function OutboxSheet({ open, onClose, writes }: OutboxSheetProps): ReactElement {
  const attempt = useSendNow();

  const footer = writes.some(isUnsent) && (
    <>
      {attempt.error ? <Notice tone="error" message={errorTextOf(attempt.error)} /> : null}
      <Button label="Try now" loading={attempt.isPending} onPress={() => attempt.mutate()} />
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title="Outbox" footer={footer}>
      {writes.map((write) => (
        <OutboxEntry key={write.id} write={write} />
      ))}
    </Sheet>
  );
}
