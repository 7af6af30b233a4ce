import { latestRoutine } from '@fitness/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StreakGuard } from '@/components/streak/StreakGuard';
import { Button } from '@/components/ui/button';
import { saveChange } from '@/lib/outbox/save-change';
import { routineChange } from '@/lib/routine/change';
import type { Training } from '@/lib/training';
import { HARMLESS_ON_MONDAY } from '@/lib/wording/routine';

export function ResumeRoutineButton({ training }: { training: Training }): ReactElement | null {
  const { routine } = training.ledger.facts;
  if (!routine || !training.paused) return null;
  const change = routineChange(training, { ...latestRoutine(routine), paused: false });
  const apply = (): void => saveChange(change, 'Routine resumed');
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
