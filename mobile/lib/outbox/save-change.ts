import { showErrorToast } from '@/lib/api/errors';
import type { Change } from '@/stores/write-requests';
import { confirmSaved } from './confirm';
import { submit } from './queue';

/** For a button that goes as soon as its change is queued, so that only a toast can say how it ended. */
export function saveChange({ kind, request }: Change, confirmation: string): void {
  submit(kind, request).then(({ sent }) => confirmSaved(confirmation, sent), showErrorToast);
}
