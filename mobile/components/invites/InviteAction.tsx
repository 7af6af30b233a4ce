import { type Group, INVITE_DAYS, appPaths } from '@fitness/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { useCreateInvite } from '@/lib/hooks/invites/writes';

export interface InviteActionProps {
  /** Invites to this group, not to a partnership. */
  group?: Pick<Group, 'id' | 'name'>;
  /** Must succeed before the link is made. */
  prepare?(): Promise<unknown>;
  /** The sheet was closed after showing a link. */
  onInvited?(): void;
  children: (invite: () => void) => ReactNode;
}

/** Each press makes a new link, since a link serves one person. */
export function InviteAction({ group, prepare, onInvited, children }: InviteActionProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { mutate, data, error } = useCreateInvite(group?.id, prepare);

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
      {children(invite)}
      <ShareLinkSheet
        open={open}
        onClose={close}
        title={group ? `Invite to ${group.name}` : 'Invite a partner'}
        explanation={`This link works for one person, for ${INVITE_DAYS} days. They will see your check-ins and your streak.`}
        message={group ? `Join ${group.name}:` : 'Be my training partner:'}
        path={data && appPaths.invite(data.token)}
        failure={error && { error, retry: invite }}
      />
    </>
  );
}
