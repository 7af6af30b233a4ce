import { appPaths, groupCodeField } from '@fitness/core';
import { type Href, router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { errorTextOf } from '@/lib/api/errors';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useJoinGroup } from '@/lib/hooks/groups/writes';
import { invitePathIn, linkedCodeIn } from '@/lib/invites/pasted-links';

const typedCodeSchema = z.object({
  code: z
    .string()
    .overwrite((text) => linkedCodeIn(text) ?? text)
    .pipe(groupCodeField),
});

export function JoinGroupAction({ children }: { children: (start: () => void) => ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  const draft = useDraft(typedCodeSchema, { code: '' });
  const joining = useJoinGroup();
  // A one-person link has no code, and may be to a partnership. Its own screen says which, and asks.
  const invitePath = invitePathIn(draft.values.code);

  function start(): void {
    if (joining.isSuccess || invitePath) draft.change({ code: '' });
    joining.reset();
    setOpen(true);
  }

  function type(code: string): void {
    if (joining.isError) joining.reset();
    draft.change({ code });
  }

  function leaveFor(path: Href): void {
    setOpen(false);
    router.push(path);
  }

  function join(): void {
    if (invitePath) return leaveFor(invitePath);
    const body = draft.check();
    if (body) joining.mutate(body, { onSuccess: ({ chatId }) => leaveFor(appPaths.chat(chatId)) });
  }

  return (
    <>
      {children(start)}
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Join a group"
        footer={<Button label="Join" loading={joining.isPending} onPress={join} />}
      >
        <TextField
          label="Group code"
          hint="Type it, or paste the group’s link. Members will see your check-in photos, places and streak."
          value={draft.values.code}
          onChangeText={type}
          onSubmitEditing={join}
          autoCapitalize="characters"
          autoCorrect={false}
          error={draft.errors.code ?? (joining.error && errorTextOf(joining.error))}
        />
      </Sheet>
    </>
  );
}
