import type { Person } from '@fitness/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { usePartnerRequest } from '@/lib/hooks/partners/usePartnerRequest';
import { useIsBlocked } from '@/lib/hooks/safety/queries';
import { usePalette } from '@/lib/theme';

const NEXT_STEPS = {
  none: {
    step: 'requestPartnership',
    title: 'Ask to be partners',
    subtitle: 'Partners have their own chat, and can excuse each other’s days.',
  },
  sent: {
    step: 'dropPartnerRequest',
    title: 'Take back partner request',
    subtitle: 'Waiting for their answer.',
  },
  received: { step: 'acceptPartnership', title: 'Accept partner request', subtitle: 'They have asked you.' },
} as const;

/** The next step towards being partners with a member of one of my groups. */
export function AskMemberRow({ member }: { member: Person }): ReactElement | null {
  const { relation, running, take } = usePartnerRequest(member);
  const isBlocked = useIsBlocked(member.userId);
  const palette = usePalette();
  if (relation === 'partner' || isBlocked) return null;
  const { step, ...words } = NEXT_STEPS[relation];
  return (
    <ListRow
      {...words}
      icon={UserPlus}
      chevron={false}
      trailing={running && <ActivityIndicator aria-label="Sending" color={palette.primaryText} />}
      onPress={() => take(step)}
    />
  );
}
