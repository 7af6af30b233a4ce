import type { Person } from '@fitness/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { PartnerMenu } from '@/components/partners/PartnerMenu';
import { openSkipForm } from '@/components/skips/AskToSkipButton';
import { IconButton } from '@/components/ui/icon-button';
import { goBack } from '@/components/ui/screen';

export function PartnerActions({ partner }: { partner: Person }): ReactElement {
  return (
    <>
      <IconButton
        icon={CalendarOff}
        label="Ask for a skip"
        onPress={() => openSkipForm({ partnerId: partner.userId })}
      />
      <PartnerMenu partner={partner} onEnded={goBack} />
    </>
  );
}
