import type { Routine } from '@fitness/core';
import type { ReactElement } from 'react';
import { type MakeAttempt, StreakGuard } from '@/components/streak/StreakGuard';
import { Editor } from '@/components/ui/editor';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useSaveRoutine } from '@/lib/hooks/routine/writes';
import { routineChange } from '@/lib/routine/change';
import { typedRoutine } from '@/lib/routine/schemas';
import type { Training } from '@/lib/training';
import { HARMLESS_ON_MONDAY } from '@/lib/wording/routine';
import { ChangePreview } from './ChangePreview';
import { ReminderField } from './ReminderField';
import { ScheduleFields } from './ScheduleFields';

export function RoutineEditor({ training, saved }: { training: Training; saved: Routine }): ReactElement {
  const { values, errors, changed, change, check } = useDraft(typedRoutine, saved, { isLive: true });
  const saving = useSaveRoutine();

  function save(attempt: MakeAttempt): void {
    const routine = check();
    if (!routine) return;
    const edit = routineChange(training, routine);
    attempt({
      change: edit,
      verb: 'Save',
      whenHarmless: HARMLESS_ON_MONDAY,
      apply: () => saving.mutate(edit.request),
    });
  }

  return (
    <StreakGuard training={training}>
      {(attempt) => (
        <Editor title="Routine" changed={changed} saving={saving} onSave={() => save(attempt)}>
          <ScheduleFields
            schedule={values}
            error={errors.trainingDays}
            onDaysChange={(trainingDays) => change({ trainingDays })}
            onTargetChange={(sessionsPerWeek) => change({ sessionsPerWeek })}
          />
          <ReminderField
            value={values.reminderTime}
            error={errors.reminderTime}
            onChange={(reminderTime) => change({ reminderTime })}
          />
          <SwitchRow
            title="Pause routine"
            subtitle="Paused weeks neither add to your streak nor end it."
            value={values.paused}
            onChange={(paused) => change({ paused })}
          />
          <ChangePreview training={training} routine={values} />
        </Editor>
      )}
    </StreakGuard>
  );
}
