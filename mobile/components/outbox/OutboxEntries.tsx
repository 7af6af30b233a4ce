import type { ReactElement } from 'react';
import { useNoticeableWrites } from '@/lib/hooks/outbox/useNoticeableWrites';
import type { WriteKind } from '@/stores/write-requests';
import { OutboxEntry } from './OutboxEntry';

/** A screen's own writes that are waiting, or did not end as it had shown. */
export function OutboxEntries({ kinds }: { kinds: WriteKind[] }): ReactElement[] {
  return useNoticeableWrites()
    .filter(({ kind }) => kinds.includes(kind))
    .map((write) => <OutboxEntry key={write.id} write={write} />);
}
