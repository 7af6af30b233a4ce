import type { ReactElement } from 'react';
import { InboxList } from '@/components/inbox/InboxList';
import { useInbox } from '@/components/inbox/useInbox';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/ui/screen';

export default function InboxScreen(): ReactElement {
  const inbox = useInbox();
  return (
    <Screen title="Inbox" scroll={false}>
      <Loaded query={inbox}>{(items) => <InboxList items={items} onEndReached={inbox.loadOlder} />}</Loaded>
    </Screen>
  );
}
