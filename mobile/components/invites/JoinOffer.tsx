import { appPaths, groupCodeField } from '@fitness/core';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { callApi } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { DeadLink, OfferScreen, OfferTerms } from './OfferParts';
import { type Reader, useOffer } from './useOffer';

/** It cannot name the group: looking a code up without joining would let anyone try codes freely. */
export function JoinOffer({ linkedCode, reader }: { linkedCode: string; reader: Reader }): ReactElement {
  const { data: code = '', success: isWellFormed } = groupCodeField.safeParse(linkedCode);
  const offer = useOffer({
    path: appPaths.join(code),
    reader,
    link: isWellFormed ? 'open' : 'checking',
    send: () => callApi('joinGroup', { body: { code } }),
  });

  if (!isWellFormed || (isRefusal(offer.error) && offer.error.code === 'wrong-code')) {
    return <DeadLink offer={offer} text="No group has that code now. Ask a member for a new link." />;
  }
  return (
    <OfferScreen offer={offer} acceptLabel="Join this group">
      <OfferTerms
        picture={<Icon as={Users} tone="primary" size={64} strokeWidth={1.5} />}
        title={`Join the group with code ${code}?`}
        kind="group"
        reader={reader}
      />
    </OfferScreen>
  );
}
