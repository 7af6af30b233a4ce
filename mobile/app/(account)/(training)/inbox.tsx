import type { ReactElement } from 'react';
import { InboxList } from '@/components/inbox/InboxList';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useInbox } from '@/lib/hooks/inbox/useInbox';

export default function InboxScreen(): ReactElement {
  const inbox = useInbox();
  return (
    <Screen title="Inbox" scroll={false}>
      <Loaded query={inbox}>{(items) => <InboxList items={items} onEndReached={inbox.loadOlder} />}</Loaded>
    </Screen>
  );
}
