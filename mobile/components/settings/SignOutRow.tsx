import { counted } from '@fitness/core';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { signOut } from '@/lib/login/lifecycle';
import { isUnsent, useOutbox } from '@/stores/outbox';

export function SignOutRow(): ReactElement {
  const unsent = useOutbox((state) => state.writes).filter(isUnsent);
  const deadline = unsent.some(({ kind }) => kind === 'createCheckIn')
    ? ' A check-in is lost unless it is sent within six hours of its photo.'
    : '';
  const warning = `${counted(unsent.length, 'change has', 'changes have')} not been sent yet, and will wait on this phone until you sign in again.${deadline}`;

  return (
    <ConfirmAction
      title="Sign out?"
      message={unsent.length > 0 ? warning : 'Your streak and check-ins stay in your account.'}
      confirmLabel={unsent.length > 0 ? 'Sign out anyway' : 'Sign out'}
      destructive
      onConfirm={signOut}
    >
      {(ask) => <ListRow icon={LogOut} title="Sign out" tone="destructive" chevron={false} onPress={ask} />}
    </ConfirmAction>
  );
}
