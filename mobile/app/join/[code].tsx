import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JoinOffer } from '@/components/invites/JoinOffer';
import { LinkReader } from '@/components/invites/LinkReader';

export default function JoinScreen(): ReactElement {
  const { code, seal } = useLocalSearchParams<{ code: string; seal?: string }>();
  return (
    <LinkReader key={code}>
      {(reader) => <JoinOffer linkedCode={code} seal={seal} reader={reader} />}
    </LinkReader>
  );
}
