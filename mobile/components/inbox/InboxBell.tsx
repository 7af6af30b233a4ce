import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useInbox } from '@/lib/hooks/inbox/useInbox';

export function InboxBell({ className }: { className?: string }): ReactElement {
  const { unread } = useInbox();
  return (
    <IconButton
      icon={Bell}
      label="Inbox"
      count={unread}
      onPress={() => router.push('/inbox')}
      className={className}
    />
  );
}
