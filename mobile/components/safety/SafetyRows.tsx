import type { Person } from '@fitness/core';
import { type Href, router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { messageOf } from '@/lib/api/errors';
import { useBlockChange, useBlocked } from '@/lib/chat/blocks';
import { showToast } from '@/stores/toasts';

export interface SafetyTarget extends Pick<Person, 'userId' | 'displayName'> {
  messageId?: string;
}

interface SafetyRowsProps {
  target: SafetyTarget;
  /** Closes the sheet that holds the rows. */
  onClose: () => void;
  onBlocked?: () => void;
}

export function SafetyRows({ target, onClose, onBlocked }: SafetyRowsProps): ReactElement {
  const { userId, displayName, messageId } = target;
  const [confirming, setConfirming] = useState(false);
  const blocking = useBlockChange('blockUser', userId);
  const isBlocked = useBlocked().data?.blocked.some((person) => person.userId === userId);

  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  // Success can unmount these rows, and `mutate` would then drop its callback.
  function block(): void {
    blocking.mutateAsync().then(
      () => {
        showToast({ message: `${displayName} is blocked` });
        onClose();
        onBlocked?.();
      },
      // The dialog shows `blocking.error`.
      () => undefined,
    );
  }

  return (
    <>
      <ListRow
        title={messageId ? 'Report this message' : 'Report'}
        icon={Flag}
        onPress={() =>
          leaveFor({
            pathname: '/report/[userId]',
            params: { userId, name: displayName, ...(messageId && { messageId }) },
          })
        }
      />
      {isBlocked ? (
        <ListRow
          title="Blocked"
          subtitle="Unblock them in Settings"
          icon={Ban}
          onPress={() => leaveFor('/settings/blocked')}
        />
      ) : (
        <ListRow
          title="Block"
          icon={Ban}
          tone="destructive"
          chevron={false}
          onPress={() => setConfirming(true)}
        />
      )}
      <ConfirmDialog
        destructive
        open={confirming}
        title={`Block ${displayName}?`}
        message="You stop seeing their posts, and they cannot pair with you or notify you. If you are partners, that ends and your chat is deleted. In a group that you share, they still see your posts and you both stay on the leaderboard."
        confirmLabel="Block them"
        loading={blocking.isPending}
        error={blocking.error && messageOf(blocking.error)}
        onConfirm={block}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
