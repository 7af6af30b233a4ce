import type { Person } from '@fitness/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { goBack } from '@/components/ui/screen';
import { messageOf } from '@/lib/api/errors';
import { useRouteCall } from '@/lib/hooks/useRoute';

export function PartnerActions({ partner: { userId, displayName } }: { partner: Person }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const ending = useRouteCall('endPartnership', ['listPartners']);
  return (
    <>
      <IconButton
        icon={CalendarOff}
        label="Ask for a skip"
        onPress={() => router.push(`/skips/new?partnerId=${userId}`)}
      />
      <IconButton icon={UserMinus} label="End partnership" onPress={() => setConfirming(true)} />
      <ConfirmDialog
        destructive
        open={confirming}
        title={`End your partnership with ${displayName}?`}
        message="This chat closes for both of you, and you stop seeing each other's check-ins."
        confirmLabel="End partnership"
        loading={ending.isPending}
        error={ending.error && messageOf(ending.error)}
        onConfirm={() => ending.mutate({ params: { userId } }, { onSuccess: goBack })}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
