import { appPaths, groupCodeField } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { type Offer, type Reader, useOffer } from './useOffer';

interface JoinLink {
  code: string;
  invalid: boolean;
  offer: Offer;
}

export function useJoinLink(linkedCode: string, reader: Reader): JoinLink {
  const { data: code = '', success: isWellFormed } = groupCodeField.safeParse(linkedCode);
  const offer = useOffer({
    path: appPaths.join(code),
    reader,
    link: isWellFormed ? 'open' : 'checking',
    send: () => callApi('joinGroup', { body: { code } }),
  });
  const isUnknown = isRefusal(offer.error) && offer.error.code === 'wrong-code';

  return { code, invalid: !isWellFormed || isUnknown, offer };
}
