import { type Holiday, firstChangeableDate, formatSpan } from '@fitness/core';
import { type ReactElement, useEffect } from 'react';
import { type MakeAttempt, StreakGuard } from '@/components/streak/StreakGuard';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { errorTextOf } from '@/lib/api/errors';
import { useHolidayRemovalPreview } from '@/lib/hooks/holidays/useHolidays';
import { useDeleteHoliday, useEndHoliday } from '@/lib/hooks/holidays/writes';
import type { Training } from '@/lib/training';
import { describeCost } from '@/lib/wording/change-cost';

const ONCE_TRAINED = 'It costs nothing once you have met this week’s target without those days.';

/** An older answer of the server's could understate the loss, so none is used. */
function settledLossOf(preview: ReturnType<typeof useHolidayRemovalPreview>): string | undefined {
  if (!preview.isSuccess) return 'It may shorten your streak, and the server could not be asked.';
  const { streak: from, streakIfDeleted: to } = preview.data;
  return to < from ? describeCost({ kind: 'lowers-streak', from, to }) : undefined;
}

interface HolidayRemovalProps {
  holiday: Holiday;
  training: Training;
  onClose: () => void;
}

export function HolidayRemoval({ holiday, training, onClose }: HolidayRemovalProps): ReactElement {
  const { id, start, end } = holiday;
  const today = firstChangeableDate(training.moment);
  const params = { id };
  const canEnd = start <= today && today < end;
  const ending = useEndHoliday();
  const deleting = useDeleteHoliday();
  const isSettled = start < (training.ledger.settled?.before ?? start);
  const preview = useHolidayRemovalPreview(id, isSettled);
  const error = ending.error ?? deleting.error;

  const isDone = ending.isSuccess || deleting.isSuccess;
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);

  function endToday(attempt: MakeAttempt): void {
    const request = { params, span: { start, end: today } };
    attempt({
      change: { kind: 'endHoliday', request },
      verb: 'End it',
      whenHarmless: ONCE_TRAINED,
      apply: () => ending.mutate(request),
    });
  }

  function remove(attempt: MakeAttempt): void {
    const request = { params, span: { start, end } };
    attempt({
      change: { kind: 'deleteHoliday', request },
      verb: 'Delete it',
      whenHarmless:
        start < training.week.monday
          ? 'Past weeks may rest on it, and keeping it costs nothing.'
          : ONCE_TRAINED,
      warning: isSettled ? settledLossOf(preview) : undefined,
      apply: () => deleting.mutate(request),
    });
  }

  return (
    <Sheet open title={formatSpan(holiday)} onClose={onClose}>
      <StreakGuard training={training}>
        {(attempt) => (
          <>
            {canEnd && (
              <>
                <Text tone="muted">Back early? End it today, and the days so far stay covered.</Text>
                <Button
                  label="End it today"
                  loading={ending.isPending}
                  disabled={deleting.isPending}
                  onPress={() => endToday(attempt)}
                />
              </>
            )}
            <Text tone="muted">If you delete it, its weeks get their usual target back.</Text>
            {error && <Notice tone="error" message={errorTextOf(error)} />}
            <Button
              label="Delete holiday"
              variant="destructive"
              loading={deleting.isPending || preview.isFetching}
              disabled={ending.isPending}
              onPress={() => remove(attempt)}
            />
          </>
        )}
      </StreakGuard>
    </Sheet>
  );
}
