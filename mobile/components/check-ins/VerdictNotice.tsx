import { type Basis, type CheckIn, formatDate, isVerified } from '@fitness/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { placeAdvice, verdictMessage } from '@/lib/wording/check-ins';

interface VerdictNoticeProps {
  checkIn: CheckIn;
  training: Basis;
  onSavePlace?: () => void;
}

/** Whether a check-in will count, and for which day. */
export function VerdictNotice({ checkIn, training, onSavePlace }: VerdictNoticeProps): ReactElement {
  const { verdict, date } = checkIn;
  const day = formatDate(date, 'EEEE d MMMM');
  const advice = placeAdvice(checkIn);
  const message = verdictMessage(checkIn, training) + advice;
  const action = advice !== '' && onSavePlace && (
    <Button label="Save this place" variant="outline" onPress={onSavePlace} />
  );
  if (verdict === 'counted')
    return <Notice tone="success" title={`Will count for ${day}`} message={message} action={action} />;
  return (
    <Notice
      tone={isVerified(verdict) ? 'info' : 'warning'}
      title={`Will not count for ${day}`}
      message={message}
      action={action}
    />
  );
}
