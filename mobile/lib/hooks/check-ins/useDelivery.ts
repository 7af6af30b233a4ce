import type { CheckIn } from '@fitness/core';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';
import { useCheckInsOn } from './useCheckInsOn';

interface Delivery {
  /** With the server's verdict and date, once it has given them. */
  checkIn: CheckIn;
  /** Its write, until the server has accepted it. */
  unconfirmed: QueuedWrite | undefined;
}

/** What has become of a submitted check-in. */
export function useDelivery(submitted: CheckIn): Delivery {
  const write = useOutbox(({ writes }) =>
    writes.find(
      (each): each is QueuedWrite<'createCheckIn'> =>
        each.kind === 'createCheckIn' && each.request.body.id === submitted.id,
    ),
  );
  const saved = useCheckInsOn(submitted.date).data?.find(({ id }) => id === submitted.id);
  return {
    checkIn: write?.request.expected ?? saved ?? submitted,
    unconfirmed: write?.status === 'sent' ? undefined : write,
  };
}
