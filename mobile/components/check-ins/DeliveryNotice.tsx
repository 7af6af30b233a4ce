import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';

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
