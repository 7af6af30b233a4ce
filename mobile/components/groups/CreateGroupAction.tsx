import { groupRoutes } from '@fitness/core';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useCreateGroup } from '@/lib/hooks/groups/writes';
import { GroupNameField } from './GroupNameField';

const nameSchema = groupRoutes.createGroup.body.pick({ name: true });

export function CreateGroupAction({
  children,
}: {
  children: (start: () => void) => ReactNode;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const draft = useDraft(nameSchema, { name: '' });
  const creating = useCreateGroup();

  function start(): void {
    if (creating.isSuccess) draft.change({ name: '' });
    creating.reset();
    setOpen(true);
  }

  function create(): void {
    const body = draft.check();
    if (!body) return;
    creating.mutate(body, {
      onSuccess({ id }) {
        setOpen(false);
        router.push(`/groups/${id}`);
      },
    });
  }

  return (
    <>
      {children(start)}
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Create a group"
        footer={<Button label="Create" loading={creating.isPending} onPress={create} />}
      >
        <GroupNameField
          draft={draft}
          hint="You will get a code to invite people with."
          failure={creating.error}
          onSubmit={create}
        />
      </Sheet>
    </>
  );
}
