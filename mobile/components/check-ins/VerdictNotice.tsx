import { type CheckIn, VERDICT_EXPLANATIONS, formatDate, isVerified } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { verdictAdvice } from '@/lib/wording/check-ins';

/** Whether a check-in will count, and for which day. */
export function VerdictNotice({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { verdict, date } = checkIn;
  const day = formatDate(date, 'EEEE d MMMM');
  const message = VERDICT_EXPLANATIONS[verdict] + verdictAdvice(checkIn);
  if (verdict === 'counted')
    return <Notice tone="success" title={`Will count for ${day}`} message={message} />;
  return (
    <Notice
      tone={isVerified(verdict) ? 'info' : 'warning'}
      title={`Will not count for ${day}`}
      message={message}
      action={
        verdict === 'outside-places' && (
          <Button
            label="Save this place"
            variant="outline"
            onPress={() => router.push('/settings/places/new')}
          />
        )
      }
    />
  );
}
