import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountInviteOffer } from '@/components/invites/AccountInviteOffer';
import { InviteOffer } from '@/components/invites/InviteOffer';
import { useSession } from '@/stores/session';

/** Outside the guarded routes, which would forget the link of someone signed out. */
export default function InviteScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const signedIn = useSession((state) => state.session !== null);
  return signedIn ? (
    <AccountInviteOffer key={token} token={token} />
  ) : (
    <InviteOffer key={token} token={token} reader="signed-out" />
  );
}
