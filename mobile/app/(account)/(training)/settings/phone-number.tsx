import type { ReactElement } from 'react';
import { StoredNumber } from '@/components/contacts/StoredNumber';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useContactMatching } from '@/lib/hooks/contacts/queries';

export default function PhoneNumberScreen(): ReactElement {
  const matching = useContactMatching();
  return (
    <Screen title="Phone number">
      <Loaded query={matching}>{({ enabled }) => <StoredNumber enabled={enabled} />}</Loaded>
    </Screen>
  );
}
