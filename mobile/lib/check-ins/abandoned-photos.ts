import { DAY_MS } from '@fitness/core';
import { discardPhoto, photosKeptBefore } from '@/lib/outbox/photo-files';
import { useOutbox } from '@/stores/outbox';

/** Well past the time to send one, so another tab or account has no use for it either. */
const ABANDONED_AFTER_MS = DAY_MS;

/** Clears the photos of reviews during which the app was closed. */
export async function discardAbandonedPhotos(): Promise<void> {
  const oldIds = await photosKeptBefore(Date.now() - ABANDONED_AFTER_MS);
  const queuedIds = useOutbox
    .getState()
    .writes.flatMap((write) => (write.kind === 'createCheckIn' ? [write.request.body.id] : []));
  await Promise.all(oldIds.filter((id) => !queuedIds.includes(id)).map(discardPhoto));
}
