import type { Person } from '@fitness/core';
import { type Href, router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { useIsBlocked } from '@/lib/hooks/safety/queries';
import { useBlockChange } from '@/lib/hooks/safety/writes';
import { reportFormOf } from '@/lib/navigation/report-form';
import { BLOCK_EFFECTS } from '@/lib/wording/safety';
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
  const blocking = useBlockChange('blockUser', userId);
  const isBlocked = useIsBlocked(userId);

  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  async function block(): Promise<void> {
    await blocking.mutateAsync();
    showToast({ message: `${displayName} is blocked` });
    onClose();
    onBlocked?.();
  }

  return (
    <>
      <ListRow
        title={messageId ? 'Report this message' : 'Report'}
        icon={Flag}
        onPress={() => leaveFor(reportFormOf(target))}
      />
      {isBlocked ? (
        <ListRow
          title="Blocked"
          subtitle="Unblock them in Settings"
          icon={Ban}
          onPress={() => leaveFor('/settings/blocked')}
        />
      ) : (
        <ConfirmAction
          destructive
          title={`Block ${displayName}?`}
          message={BLOCK_EFFECTS}
          confirmLabel="Block them"
          alternative={{
            label: 'Report and block',
            onPress: () => leaveFor(reportFormOf(target, { block: true })),
          }}
          onConfirm={block}
        >
          {(ask) => <ListRow title="Block" icon={Ban} tone="destructive" chevron={false} onPress={ask} />}
        </ConfirmAction>
      )}
    </>
  );
}
