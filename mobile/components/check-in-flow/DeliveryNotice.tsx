import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { isOnline, useConnection } from '@/stores/connection';
import { type QueuedWrite, isUnsent, useOutbox } from '@/stores/outbox';

/** A check-in's write, unless it has been accepted or is simply on its way. */
export function useHeldUpWrite(checkInId: string): QueuedWrite | undefined {
  const online = useConnection(isOnline);
  const write = useOutbox(({ writes }) =>
    writes.find((each) => each.kind === 'createCheckIn' && each.request.body.id === checkInId),
  );
  return write?.status === 'sent' || (online && write?.status === 'waiting') ? undefined : write;
}

export function DeliveryNotice({ write }: { write: QueuedWrite }): ReactElement {
  if (!isUnsent(write)) {
    return <Notice tone="error" title="The check-in was refused" message={write.problem ?? ''} />;
  }
  return (
    <Notice
      icon={CloudOff}
      title="Saved on this device"
      message="Open the app with a connection within six hours, or it will not count."
    />
  );
}
