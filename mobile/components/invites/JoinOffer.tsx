import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { useJoinLink } from '@/lib/hooks/invites/useJoinLink';
import type { Reader } from '@/lib/hooks/invites/useOffer';
import { DeadLink, OfferScreen, OfferTerms } from './OfferParts';

/** It cannot name the group: looking a code up without joining would let anyone try codes freely. */
export function JoinOffer({ linkedCode, reader }: { linkedCode: string; reader: Reader }): ReactElement {
  const { code, invalid, offer } = useJoinLink(linkedCode, reader);

  if (invalid) {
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
