import type { ReactElement } from 'react';
import { ContactFinder } from '@/components/contacts/ContactFinder';
import { Screen } from '@/components/ui/screen';

export default function FindContactsScreen(): ReactElement {
  return (
    <Screen title="Find contacts">
      <ContactFinder />
    </Screen>
  );
}
