import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { useSignOutOthers } from '@/lib/hooks/account/writes';

export function SignOutOthersRow(): ReactElement {
  const signOutOthers = useSignOutOthers();
  return (
    <ConfirmAction
      title="Sign out other devices?"
      message="Every other phone and browser will have to sign in again. You stay signed in here."
      confirmLabel="Sign them out"
      destructive
      onConfirm={() => signOutOthers.mutateAsync()}
    >
      {(ask) => (
        <ListRow icon={MonitorSmartphone} title="Sign out other devices" chevron={false} onPress={ask} />
      )}
    </ConfirmAction>
  );
}
