import { useEffect, useRef, useState } from 'react';
import { discardAbandonedPhotos } from '@/lib/check-ins/abandoned-photos';
import type { Shot } from '@/lib/check-ins/shot';
import { shrinkPhoto } from '@/lib/check-ins/shrink-photo';
import { useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { discardPhoto, keepPhoto } from '@/lib/outbox/photo-files';
import type { QueuedCheckIn } from '@/stores/write-requests';

export interface Submission {
  /** The check-in that is being stored. */
  submitting: QueuedCheckIn | null;
  failed: boolean;
  /** Resolves true once, when the check-in is safely queued. */
  submit(checkIn: QueuedCheckIn): Promise<boolean>;
}

function succeeds(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}

async function storePhoto({ id, picture }: Shot): Promise<boolean> {
  await succeeds(discardAbandonedPhotos());
  return succeeds(shrinkPhoto(picture).then((uri) => keepPhoto(id, uri)));
}

/** Stores the photo while the user reviews it, so that Submit has little left to do. Discards it if unused. */
export function useSubmission(shot: Shot): Submission {
  const write = useOfflineWrite('createCheckIn', { waitsForAnswer: false });
  const [submitting, setSubmitting] = useState<QueuedCheckIn | null>(null);
  const [failed, setFailed] = useState(false);
  const stored = useRef<Promise<boolean>>(null);
  const queued = useRef<Promise<boolean>>(null);

  useEffect(() => {
    stored.current = storePhoto(shot);
    return () => {
      void Promise.all([queued.current, stored.current]).then(
        ([isQueued]) => isQueued || succeeds(discardPhoto(shot.id)),
      );
    };
  }, [shot]);

  async function queue(checkIn: QueuedCheckIn): Promise<boolean> {
    if (!(await stored.current)) stored.current = storePhoto(shot);
    return (await stored.current) === true && succeeds(write.mutateAsync(checkIn));
  }

  async function submit(checkIn: QueuedCheckIn): Promise<boolean> {
    if (queued.current) return false;
    setSubmitting(checkIn);
    setFailed(false);
    queued.current = queue(checkIn);
    if (await queued.current) return true;
    queued.current = null;
    setSubmitting(null);
    setFailed(true);
    return false;
  }

  return { submitting, failed, submit };
}
