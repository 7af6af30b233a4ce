import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InviteOffer } from '@/components/invites/InviteOffer';
import { LinkReader } from '@/components/invites/LinkReader';

export default function InviteScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <LinkReader key={token}>{(reader) => <InviteOffer token={token} reader={reader} />}</LinkReader>;
}
