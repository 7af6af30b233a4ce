import { invitationTitle } from '@fitness/core';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Loaded } from '@/components/ui/loaded';
import { useInvite } from '@/lib/hooks/invites/useInvite';
import type { Reader } from '@/lib/hooks/invites/useOffer';
import { DeadLink, FullGroup, OfferScreen, OfferTerms } from './OfferParts';

export function InviteOffer({ token, reader }: { token: string; reader: Reader }): ReactElement {
  const { preview, invalid, isFull, offer } = useInvite(token, reader);
  if (invalid) return <DeadLink offer={offer} text="It has been used or has expired. Ask for a new one." />;
  if (isFull) return <FullGroup offer={offer} />;

  return (
    <OfferScreen offer={offer} acceptLabel={preview.data && 'Accept invite'}>
      <Loaded query={preview}>
        {(invite) => (
          <OfferTerms
            picture={<Avatar id={invite.inviter.userId} name={invite.inviter.displayName} size={88} />}
            title={invitationTitle(invite)}
            kind={invite.groupName ? 'group' : 'partners'}
            reader={reader}
          />
        )}
      </Loaded>
    </OfferScreen>
  );
}
