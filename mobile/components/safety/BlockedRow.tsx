import type { Person } from '@fitness/core';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast } from '@/lib/api/errors';
import { useBlockChange } from '@/lib/hooks/safety/useBlocked';
import { showToast } from '@/stores/toasts';

export function BlockedRow({ person: { userId, displayName, avatarUrl } }: { person: Person }): ReactElement {
  const unblocking = useBlockChange('unblockUser', userId);

  function unblock(): void {
    unblocking
      .mutateAsync()
      .then(() => showToast({ message: `${displayName} is no longer blocked` }), showErrorToast);
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} url={avatarUrl} />}
      title={displayName}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          variant="outline"
          loading={unblocking.isPending}
          onPress={unblock}
        />
      }
    />
  );
}
