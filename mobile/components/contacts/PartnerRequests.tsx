import type { PartnerRequest } from '@fitness/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { usePartnerRequests } from '@/lib/hooks/partners/queries';
import { RequestCard } from './RequestCard';

const WORDING = {
  received: {
    heading: 'Partner requests',
    detailOf: ({ groupName }: PartnerRequest) =>
      groupName
        ? `In ${groupName} with you. Accept to have your own chat, and to ask each other for skips.`
        : 'Has your number. Accept to share check-in photos, places and streaks.',
  },
  sent: {
    heading: 'Waiting for an answer',
    detailOf: ({ groupName }: PartnerRequest) =>
      groupName ? `In ${groupName} with you.` : 'Nothing is shared until they accept.',
  },
};

export function PartnerRequests({ direction }: { direction: keyof typeof WORDING }): ReactElement | null {
  const people = usePartnerRequests().data?.[direction];
  if (!people?.length) return null;
  const { heading, detailOf } = WORDING[direction];
  return (
    <>
      <Text variant="heading">{heading}</Text>
      {people.map((person) => (
        <RequestCard key={person.userId} person={person} detail={detailOf(person)} />
      ))}
    </>
  );
}
