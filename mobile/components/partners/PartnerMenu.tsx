import type { Person } from '@fitness/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafetyRows } from '@/components/safety/SafetyRows';
import { openSkipForm } from '@/components/skips/AskToSkipButton';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { messageOf } from '@/lib/api/errors';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { showToast } from '@/stores/toasts';

interface PartnerMenuProps {
  partner: Person;
  onEnded?: () => void;
}

export function PartnerMenu({ partner: { userId, displayName }, onEnded }: PartnerMenuProps): ReactElement {
  const [step, setStep] = useState<'closed' | 'menu' | 'confirming'>('closed');
  const ending = useRouteCall('endPartnership', ['listPartners']);

  // Success unmounts this menu, and `mutate` would then drop its callback.
  function end(): void {
    ending.mutateAsync({ params: { userId } }).then(
      () => {
        showToast({ message: `You and ${displayName} are no longer partners` });
        onEnded?.();
      },
      // The dialog shows `ending.error`.
      () => undefined,
    );
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Partner options"
        tone="muted"
        onPress={() => setStep('menu')}
      />
      <Sheet open={step !== 'closed'} title={displayName} onClose={() => setStep('closed')}>
        <View>
          <ListRow
            title="Ask to skip a day"
            icon={CalendarOff}
            onPress={() => {
              setStep('closed');
              openSkipForm({ partnerId: userId });
            }}
          />
          <SafetyRows
            target={{ userId, displayName }}
            onClose={() => setStep('closed')}
            onBlocked={onEnded}
          />
          <ListRow
            title="End partnership"
            icon={UserMinus}
            tone="destructive"
            chevron={false}
            onPress={() => setStep('confirming')}
          />
        </View>
        <ConfirmDialog
          destructive
          open={step === 'confirming'}
          title={`End your partnership with ${displayName}?`}
          message="Your chat is deleted for both of you, and you stop seeing each other’s check-ins. Pending skip requests are withdrawn, and approved ones stand."
          confirmLabel="End partnership"
          loading={ending.isPending}
          error={ending.error && messageOf(ending.error)}
          onConfirm={end}
          onClose={() => setStep('closed')}
        />
      </Sheet>
    </>
  );
}
