import type { SkipStatus } from '@fitness/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';

const LOOKS = {
  pending: { label: 'Pending', tone: 'warning', icon: Clock },
  approved: { label: 'Approved', tone: 'success', icon: Check },
  declined: { label: 'Declined', tone: 'destructive', icon: X },
  expired: { label: 'Expired', tone: 'muted', icon: TimerOff },
  withdrawn: { label: 'Withdrawn', tone: 'muted', icon: Undo2 },
} as const;

export function SkipStatusBadge({ status }: { status: SkipStatus }): ReactElement {
  return <Badge {...LOOKS[status]} />;
}
