import { MAX_HOLIDAY_DAYS, formatSpan, holidayProblemOf } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { Editor } from '@/components/ui/editor';
import { Notice } from '@/components/ui/notice';
import { useBookHoliday } from '@/lib/hooks/holidays/writes';
import type { Training } from '@/lib/training';
import { lengthOf, targetChanges, withdrawnRequests } from '@/lib/wording/holidays';
import type { HolidaySpan } from '@/stores/write-requests';
import { SpanPicker } from './SpanPicker';

const HOW_IT_WORKS = `Each day away takes one session off that week’s target. Partners are told when it begins and ends. Book up to ${MAX_HOLIDAY_DAYS} days.`;

export function HolidayForm({ training: { ledger, moment } }: { training: Training }): ReactElement {
  const [id] = useState(() => randomUUID());
  const [span, setSpan] = useState<HolidaySpan | null>(null);
  const [hasTried, setHasTried] = useState(false);
  const saving = useBookHoliday();

  // Once queued, the holiday is among the facts, and must not clash with itself.
  const queuedStart = saving.isPending || saving.isSuccess ? span?.start : undefined;
  const others = ledger.facts.holidays.filter(({ start }) => start !== queuedStart);
  const problem = span && holidayProblemOf(span, others, moment);
  const bookable = problem ? null : span;

  function book(): void {
    setHasTried(true);
    if (bookable) saving.mutate({ body: { id, ...bookable, madeOn: moment.today } });
  }

  return (
    <Editor
      title="Book a holiday"
      saveLabel="Book"
      changed={span !== null}
      saving={saving}
      problem={problem?.message ?? (hasTried && !span ? 'Pick at least one day.' : undefined)}
      onSave={book}
    >
      <SpanPicker
        facts={{ ...ledger.facts, holidays: bookable ? [...others, bookable] : others }}
        moment={moment}
        value={span}
        onChange={setSpan}
      />
      {bookable ? (
        <Notice
          title={`${formatSpan(bookable)} · ${lengthOf(bookable)}`}
          message={[
            targetChanges({ ...ledger.facts, holidays: others }, bookable, moment),
            ...withdrawnRequests(ledger.facts, bookable, moment),
          ].join('\n')}
        />
      ) : (
        <Notice message={HOW_IT_WORKS} />
      )}
    </Editor>
  );
}
