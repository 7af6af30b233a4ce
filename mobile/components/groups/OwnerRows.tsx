import type { Group } from '@fitness/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { useChangeGroupCode } from '@/lib/hooks/groups/writes';
import { showToast } from '@/stores/toasts';
import { GroupNameSheet } from './GroupNameSheet';

export function OwnerRows({ group }: { group: Group }): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const codeChange = useChangeGroupCode(group.id);

  async function changeCode(): Promise<void> {
    const { code } = await codeChange.mutateAsync();
    showToast({ message: `The new code is ${code}` });
  }

  return (
    <>
      <ListRow title="Rename group" icon={Pencil} onPress={() => setIsRenaming(true)} />
      <GroupNameSheet group={group} open={isRenaming} onClose={() => setIsRenaming(false)} />
      <ConfirmAction
        title="Change the group code?"
        message="The old code, its link and its QR code stop working. Members stay, and invites for one person still work."
        confirmLabel="Change code"
        onConfirm={changeCode}
      >
        {(ask) => <ListRow title="Change the code" icon={KeyRound} chevron={false} onPress={ask} />}
      </ConfirmAction>
    </>
  );
}
