import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { RequestCard } from './RequestCard';

const WORDING = {
  received: {
    heading: 'Partner requests',
    detail: 'Has your number. Accept to share check-in photos, places and streaks.',
  },
  sent: { heading: 'Waiting for an answer', detail: 'Nothing is shared until they accept.' },
};

export function PartnerRequests({ direction }: { direction: keyof typeof WORDING }): ReactElement | null {
  const people = useRouteQuery('listPartnerRequests', {}).data?.[direction];
  if (!people?.length) return null;
  const { heading, detail } = WORDING[direction];
  return (
    <>
      <Text variant="heading">{heading}</Text>
      {people.map((person) => (
        <RequestCard key={person.userId} person={person} detail={detail} />
      ))}
    </>
  );
}
