import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { useJoinLink } from '@/lib/hooks/invites/useJoinLink';
import type { Reader } from '@/lib/hooks/invites/useOffer';
import { DeadLink, FullGroup, OfferScreen, OfferTerms } from './OfferParts';

interface JoinOfferProps {
  linkedCode: string;
  seal: string | undefined;
  reader: Reader;
}

/** It does not name the group, since its link may be passed on to anyone. */
export function JoinOffer({ linkedCode, seal, reader }: JoinOfferProps): ReactElement {
  const { code, invalid, isFull, isChecking, offer } = useJoinLink(linkedCode, seal, reader);

  if (invalid) {
    return <DeadLink offer={offer} text="No group has that code now. Ask a member for a new link." />;
  }
  if (isFull) return <FullGroup offer={offer} />;
  return (
    <OfferScreen offer={offer} acceptLabel={isChecking ? undefined : 'Join this group'}>
      <OfferTerms
        picture={<Icon as={Users} tone="primary" size={64} strokeWidth={1.5} />}
        title={`Join the group with code ${code}?`}
        kind="group"
        reader={reader}
      />
    </OfferScreen>
  );
}
