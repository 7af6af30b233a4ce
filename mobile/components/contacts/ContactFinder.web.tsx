import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { InviteButton } from '@/components/invites/InviteButton';
import { EmptyState } from '@/components/ui/empty-state';

export function ContactFinder(): ReactElement {
  return (
    <EmptyState
      icon={Smartphone}
      title="This needs the phone app"
      text="A browser cannot read your address book. Search from the app on your phone, or send an invite link from here."
      action={<InviteButton />}
    />
  );
}
