import { type DateString, type Holiday, formatSpan } from '@fitness/core';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { errorTextOf } from '@/lib/api/errors';
import { useHolidayRemovalPreview } from '@/lib/hooks/holidays/useHolidays';
import { useDeleteHoliday, useEndHoliday } from '@/lib/hooks/holidays/writes';
import { removalEffect } from '@/lib/wording/holidays';

type Preview = ReturnType<typeof useHolidayRemovalPreview>;

/** Only the server has the settled weeks. An older answer of its could understate the loss, so none is shown. */
function StreakEffect({ preview }: { preview: Preview }): ReactElement {
  if (preview.isFetching) return <Skeleton className="h-12" />;
  if (preview.isSuccess) {
    const { streak, streakIfDeleted } = preview.data;
    return (
      <Notice tone={streakIfDeleted < streak ? 'warning' : 'info'} message={removalEffect(preview.data)} />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Deleting it may shorten your streak"
      message={`That could not be checked. ${errorTextOf(preview.error)}`}
      action={<RetryButton onRetry={preview.refetch} />}
    />
  );
}

interface HolidayRemovalProps {
  holiday: Holiday;
  /** The first date that can still change. */
  today: DateString;
  onClose: () => void;
}

export function HolidayRemoval({ holiday, today, onClose }: HolidayRemovalProps): ReactElement {
  const { id, start, end } = holiday;
  const params = { id };
  const hasBegun = start <= today;
  const canEnd = hasBegun && today < end;
  const ending = useEndHoliday();
  const deleting = useDeleteHoliday();
  const preview = useHolidayRemovalPreview(id, hasBegun);
  const error = ending.error ?? deleting.error;

  const isDone = ending.isSuccess || deleting.isSuccess;
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);

  return (
    <Sheet open title={formatSpan(holiday)} onClose={onClose}>
      {hasBegun ? (
        <StreakEffect preview={preview} />
      ) : (
        <Text tone="muted">It has not begun. If you delete it, those weeks get their usual target back.</Text>
      )}
      {canEnd && (
        <>
          <Text tone="muted">Back early? End it today, and the days so far stay covered.</Text>
          <Button
            label="End it today"
            loading={ending.isPending}
            disabled={deleting.isPending}
            onPress={() => ending.mutate({ params, span: { start, end: today } })}
          />
        </>
      )}
      {error && <Notice tone="error" message={errorTextOf(error)} />}
      <Button
        label="Delete holiday"
        variant="destructive"
        loading={deleting.isPending}
        disabled={ending.isPending || preview.isFetching}
        onPress={() => deleting.mutate({ params, span: { start, end } })}
      />
    </Sheet>
  );
}
