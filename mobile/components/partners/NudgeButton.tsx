import type { Partner } from '@fitness/core';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useNudge } from '@/lib/hooks/partners/writes';
import { cn } from '@/lib/utils';

interface NudgeButtonProps {
  partner: Partner;
  className?: string;
}

/** Draws nothing while the partner's day needs no nudge. */
export function NudgeButton({ partner, className }: NudgeButtonProps): ReactElement | null {
  const nudge = useNudge(partner.userId);
  const isSent = partner.nudge === 'sent';
  if (!isSent && partner.nudge !== 'ready') return null;
  return (
    <Button
      label={isSent ? 'Nudged' : 'Nudge'}
      aria-label={isSent ? `Nudged ${partner.displayName} today` : `Nudge ${partner.displayName}`}
      icon={isSent ? Check : Hand}
      variant={isSent ? 'ghost' : 'outline'}
      disabled={isSent}
      loading={nudge.isPending}
      onPress={() => nudge.mutate()}
      // Once sent it is a status, which has to stay readable.
      className={cn('min-h-11 px-3', isSent && 'opacity-100', className)}
    />
  );
}
