import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { isOnline, useConnection } from '@/stores/connection';
import { isUnsent, useOutbox } from '@/stores/outbox';

/** Speaks up only when a check-in is not simply on its way. */
export function DeliveryNotice({ checkInId }: { checkInId: string }): ReactElement | null {
  const online = useConnection(isOnline);
  const write = useOutbox(({ writes }) =>
    writes.find((each) => each.kind === 'createCheckIn' && each.request.body.id === checkInId),
  );
  if (write?.status === 'refused') {
    return <Notice tone="error" title="The check-in was refused" message={write.problem ?? ''} />;
  }
  if (!write || !isUnsent(write) || (online && write.status === 'waiting')) return null;
  return (
    <Notice
      icon={CloudOff}
      title="Saved on this device"
      message="Open the app with a connection within six hours, or it will not count."
    />
  );
}
