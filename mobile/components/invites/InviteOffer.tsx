import { invitationTitle } from '@fitness/core';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Loaded } from '@/components/ui/loaded';
import { useInvite } from '@/lib/hooks/invites/useInvite';
import type { Reader } from '@/lib/hooks/invites/useOffer';
import { DeadLink, OfferScreen, OfferTerms } from './OfferParts';

export function InviteOffer({ token, reader }: { token: string; reader: Reader }): ReactElement {
  const { preview, invalid, offer } = useInvite(token, reader);
  if (invalid) return <DeadLink offer={offer} text="It has been used or has expired. Ask for a new one." />;

  return (
    <OfferScreen offer={offer} acceptLabel={preview.data && 'Accept invite'}>
      <Loaded query={preview}>
        {(invite) => (
          <OfferTerms
            picture={
              <Avatar
                id={invite.inviter.userId}
                name={invite.inviter.displayName}
                url={invite.inviter.avatarUrl}
                size={88}
              />
            }
            title={invitationTitle(invite)}
            kind={invite.groupName ? 'group' : 'partners'}
            reader={reader}
          />
        )}
      </Loaded>
    </OfferScreen>
  );
}
