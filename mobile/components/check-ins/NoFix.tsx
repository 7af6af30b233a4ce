import type { ComponentProps, ReactElement } from 'react';
import { LocationProblem } from '@/components/location/LocationProblem';
import { AskToSkipButton } from '@/components/skips/AskToSkipButton';
import { useTraining } from '@/lib/hooks/training/useTraining';

/** Why there is no check-in without a fix. A partner can still excuse the day. */
export function NoFix(props: ComponentProps<typeof LocationProblem>): ReactElement {
  const today = useTraining().data?.today;
  return (
    <LocationProblem {...props} alternative={<AskToSkipButton label="Ask to skip today" date={today} />} />
  );
}
