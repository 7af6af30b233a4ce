import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JoinOffer } from '@/components/invites/JoinOffer';
import { LinkReader } from '@/components/invites/LinkReader';

export default function JoinScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <LinkReader key={code}>{(reader) => <JoinOffer linkedCode={code} reader={reader} />}</LinkReader>;
}
