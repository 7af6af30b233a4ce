import type { Person } from '@fitness/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafetyRows } from '@/components/safety/SafetyRows';
import { StreakMakeup } from '@/components/streak/StreakMakeup';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { usePartner } from '@/lib/hooks/partners/queries';
import { useEndPartnership } from '@/lib/hooks/partners/writes';
import { openSkipForm } from '@/lib/navigation/skip-form';
import { showToast } from '@/stores/toasts';

interface PartnerMenuProps {
  partner: Person;
  onEnded?: () => void;
}

export function PartnerMenu({ partner: { userId, displayName }, onEnded }: PartnerMenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  const streak = usePartner(userId)?.streak ?? 0;
  const ending = useEndPartnership(userId);
  const close = (): void => setOpen(false);

  async function end(): Promise<void> {
    await ending.mutateAsync();
    showToast({ message: `You and ${displayName} are no longer partners` });
    onEnded?.();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Partner options"
        tone="muted"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={displayName} onClose={close}>
        <StreakMakeup userId={userId} streak={streak} />
        <View>
          <ListRow
            title="Ask to skip a day"
            icon={CalendarOff}
            onPress={() => {
              close();
              openSkipForm({ partnerId: userId });
            }}
          />
          <SafetyRows target={{ userId, displayName }} onClose={close} onBlocked={onEnded} />
          <ConfirmAction
            destructive
            title={`End your partnership with ${displayName}?`}
            message="Your chat is deleted for both of you, and you stop seeing each other’s check-ins. Pending skip requests are withdrawn, and approved ones stand."
            confirmLabel="End partnership"
            onConfirm={end}
            onCancel={close}
          >
            {(ask) => (
              <ListRow
                title="End partnership"
                icon={UserMinus}
                tone="destructive"
                chevron={false}
                onPress={ask}
              />
            )}
          </ConfirmAction>
        </View>
      </Sheet>
    </>
  );
}
