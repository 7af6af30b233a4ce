import { type CheckIn, VERDICT_EXPLANATIONS, formatDate, isVerified } from '@fitness/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';

function adviceFor({ verdict, atSavedPlace }: CheckIn): string {
  if (verdict === 'outside-places') return ' Places are added in Settings.';
  if (verdict === 'counted' && !atSavedPlace) return ' Save a place in Settings to check in under its name.';
  return '';
}

/** Whether a check-in will count, and for which day. */
export function VerdictNotice({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { verdict, date } = checkIn;
  const day = formatDate(date, 'EEEE d MMMM');
  const message = VERDICT_EXPLANATIONS[verdict] + adviceFor(checkIn);
  if (verdict === 'counted')
    return <Notice tone="success" title={`Will count for ${day}`} message={message} />;
  return (
    <Notice
      tone={isVerified(verdict) ? 'info' : 'warning'}
      title={`Will not count for ${day}`}
      message={message}
    />
  );
}
