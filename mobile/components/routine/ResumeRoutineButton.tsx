import { latestRoutine } from '@fitness/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StreakGuard } from '@/components/streak/StreakGuard';
import { Button } from '@/components/ui/button';
import { useSetPaused } from '@/lib/hooks/routine/writes';
import { routineChange } from '@/lib/routine/change';
import type { Training } from '@/lib/training';
import { HARMLESS_ON_MONDAY } from '@/lib/wording/routine';

export function ResumeRoutineButton({ training }: { training: Training }): ReactElement | null {
  const setPaused = useSetPaused(training);
  const { routine } = training.ledger.facts;
  if (!routine || !training.paused) return null;
  const change = routineChange(training, { ...latestRoutine(routine), paused: false });
  const apply = (): void => setPaused(false);
  return (
    <StreakGuard training={training}>
      {(attempt) => (
        <Button
          label="Resume routine"
          icon={Play}
          variant="outline"
          onPress={() => attempt({ change, verb: 'Resume', whenHarmless: HARMLESS_ON_MONDAY, apply })}
        />
      )}
    </StreakGuard>
  );
}
