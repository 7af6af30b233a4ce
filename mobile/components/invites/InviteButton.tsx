import { INVITE_DAYS, appPaths } from '@fitness/core';
import { useMutation } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { Button } from '@/components/ui/button';
import { callApi } from '@/lib/api/client';

interface InviteButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'loading'> {
  /** Must succeed before the link is made. */
  prepare?(): Promise<unknown>;
  /** The sheet was closed after showing a link. */
  onInvited?(): void;
}

/** Each press makes a new link, since a link serves one person. */
export function InviteButton({ prepare, onInvited, ...look }: InviteButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { mutate, data, error } = useMutation({
    async mutationFn() {
      await prepare?.();
      return callApi('createInvite', { body: {} });
    },
  });

  function invite(): void {
    setOpen(true);
    mutate();
  }

  function close(): void {
    setOpen(false);
    if (data) onInvited?.();
  }

  return (
    <>
      <Button label="Invite a partner" icon={UserPlus} onPress={invite} {...look} />
      <ShareLinkSheet
        open={open}
        onClose={close}
        title="Invite a partner"
        explanation={`This link works for one person, for ${INVITE_DAYS} days. They will see your check-ins and your streak.`}
        message="Be my training partner:"
        path={data && appPaths.invite(data.token)}
        failure={error && { error, retry: invite }}
      />
    </>
  );
}
