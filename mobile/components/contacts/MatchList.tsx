import { counted } from '@fitness/core';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { InviteButton } from '@/components/invites/InviteButton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { ContactSearch } from '@/lib/contacts/search';
import { RequestCard } from './RequestCard';

interface MatchListProps {
  search: ContactSearch;
  onSearchAgain: () => void;
}

export function MatchList({
  search: { found, searched, leftOut, isLimited },
  onSearchAgain,
}: MatchListProps): ReactElement {
  return (
    <>
      {found.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No matches yet"
          text={`We searched ${counted(searched, 'number')}. Only people who have added their own number can be found.`}
          action={<InviteButton />}
        />
      ) : (
        <Text variant="muted">Numbers are not verified, so check that both names fit before you ask.</Text>
      )}
      {found.map((contact) => (
        <RequestCard
          key={contact.userId}
          person={contact}
          detail={`In your contacts as ${contact.savedAs}`}
        />
      ))}
      {isLimited && (
        <Notice message="Only the contacts that you shared were searched. Share more in your phone’s Settings." />
      )}
      {leftOut > 0 && (
        <Notice
          tone="warning"
          message={`Your address book is over the limit, so the search left out ${counted(leftOut, 'number')}.`}
        />
      )}
      <Button label="Search again" variant="ghost" onPress={onSearchAgain} />
    </>
  );
}
