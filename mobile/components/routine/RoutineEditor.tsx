import type { Routine } from '@fitness/core';
import type { ReactElement } from 'react';
import { Editor } from '@/components/ui/editor';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useSaveRoutine } from '@/lib/hooks/routine/writes';
import { typedRoutine } from '@/lib/routine/schemas';
import type { Training } from '@/lib/training';
import { ChangePreview } from './ChangePreview';
import { ReminderField } from './ReminderField';
import { ScheduleFields } from './ScheduleFields';

export function RoutineEditor({ training, saved }: { training: Training; saved: Routine }): ReactElement {
  const { values, errors, changed, change, check } = useDraft(typedRoutine, saved);
  const saving = useSaveRoutine();

  function save(): void {
    const body = check();
    if (body) saving.mutate({ body: { ...body, madeOn: training.today } });
  }

  return (
    <Editor title="Routine" changed={changed} saving={saving} onSave={save}>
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
  );
}
