import { SECOND_MS, type ZoneOffsets } from '@fitness/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useHasElapsed } from '@/lib/hooks/time/useHasElapsed';
import { deadlineOf } from '@/lib/wording/outbox';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';

/** Most check-ins are confirmed within this, and a deadline that flashed by would only alarm. */
const USUAL_WAIT_MS = 1.5 * SECOND_MS;

interface DeliveryNoticeProps {
  write: QueuedWrite;
  isOnItsWay: boolean;
  offsets: ZoneOffsets;
}

export function DeliveryNotice({ write, isOnItsWay, offsets }: DeliveryNoticeProps): ReactElement | null {
  const isSlow = useHasElapsed(USUAL_WAIT_MS);
  if (!isUnsent(write)) {
    return <Notice tone="error" title="The check-in was refused" message={write.problem ?? ''} />;
  }
  if (isOnItsWay && !isSlow) return null;
  const advice = isOnItsWay
    ? 'Keep the app open until it is sent.'
    : 'Open the app with a connection before then.';
  return (
    <Notice
      icon={Clock}
      title="Saved on this device"
      message={`${deadlineOf(write, offsets)?.note} ${advice}`}
    />
  );
}
