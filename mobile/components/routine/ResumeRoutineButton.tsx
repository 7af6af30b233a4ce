import type { DateString, RoutineHistory } from '@fitness/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useSetPaused } from '@/lib/hooks/routine/writes';

export function ResumeRoutineButton({
  routine,
  today,
}: {
  routine: RoutineHistory;
  today: DateString;
}): ReactElement {
  const setPaused = useSetPaused();

  return (
    <Button
      label="Resume routine"
      icon={Play}
      variant="outline"
      onPress={() => setPaused(routine, false, today)}
    />
  );
}
