import type { ReactElement } from 'react';
import { StoredNumber } from '@/components/contacts/StoredNumber';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/ui/screen';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function PhoneNumberScreen(): ReactElement {
  const matching = useRouteQuery('getContactMatching', {});
  return (
    <Screen title="Phone number">
      <Loaded query={matching}>{({ enabled }) => <StoredNumber enabled={enabled} />}</Loaded>
    </Screen>
  );
}
