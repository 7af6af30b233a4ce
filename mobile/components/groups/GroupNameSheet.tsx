import { type Group, groupRoutes } from '@fitness/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useRenameGroup } from '@/lib/hooks/groups/writes';
import { GroupNameField } from './GroupNameField';

interface GroupNameSheetProps {
  group: Group;
  open: boolean;
  onClose: () => void;
}

export function GroupNameSheet({ group, open, onClose }: GroupNameSheetProps): ReactElement {
  const draft = useDraft(groupRoutes.renameGroup.body, { name: group.name });
  const renaming = useRenameGroup(group.id);

  function save(): void {
    const body = draft.check();
    if (body) renaming.mutate(body, { onSuccess: onClose });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Rename group"
      footer={<Button label="Save" loading={renaming.isPending} onPress={save} />}
    >
      <GroupNameField
        draft={draft}
        hint="Members see the change in the chat."
        failure={renaming.error}
        onSubmit={save}
      />
    </Sheet>
  );
}
