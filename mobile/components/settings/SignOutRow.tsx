import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { signOut } from '@/lib/login/lifecycle';
import { signOutNote } from '@/lib/wording/login';
import { unsentKindsOf, useOutbox } from '@/stores/outbox';

export function SignOutRow(): ReactElement {
  const unsent = unsentKindsOf(useOutbox((state) => state.writes));
  return (
    <ConfirmAction
      title="Sign out?"
      message={signOutNote(unsent)}
      confirmLabel={unsent.length > 0 ? 'Sign out anyway' : 'Sign out'}
      destructive
      onConfirm={signOut}
    >
      {(ask) => <ListRow icon={LogOut} title="Sign out" tone="destructive" chevron={false} onPress={ask} />}
    </ConfirmAction>
  );
}
