import {
  FORMER_PARTNER,
  SKIPS_PER_WEEK,
  type SkipOutlook,
  type SkipRequest,
  type ZoneOffsets,
  addDays,
  formatDate,
  wallClockAt,
} from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';
import { weekScore } from './weeks';

/** "Approval makes it 3/3 and your streak 5." */
export function approvalEffect(outlook: SkipOutlook, whose: 'your' | 'their'): string {
  if (outlook.skipsLeft === 0)
    return `That week already has ${SKIPS_PER_WEEK} approved skips, so this one cannot be approved.`;
  const score = weekScore(outlook.weekIfApproved);
  if (outlook.laterWeek) return `Approval makes that week ${score}.`;
  if (outlook.week.outcome === 'open' && outlook.weekIfApproved.outcome === 'paused')
    return `Approval makes it ${score}, which with the paused days holds ${whose} streak.`;
  return outlook.streakIfApproved === outlook.streak
    ? `Approval makes it ${score}, and ${whose} streak stays at ${outlook.streak}.`
    : `Approval makes it ${score} and ${whose} streak ${outlook.streakIfApproved}.`;
}

/** On the reader's clock. "Saturday at 00:00" is easily read as a day later, so midnight is spelled out. */
export function expiryNote({ expiresAt }: SkipRequest, offsets: ZoneOffsets): string {
  const { date, time } = wallClockAt(offsets, Date.parse(expiresAt));
  return time === '00:00'
    ? `Expires at the end of ${formatDate(addDays(date, -1))}, your time`
    : `Expires ${formatDate(date)} at ${time}, your time`;
}

export function whoAsked({ userName, partnerName }: SkipRequest, isMine: boolean): string {
  if (!isMine) return `${userName} asked you`;
  return `You asked ${partnerName === FORMER_PARTNER ? partnerName.toLowerCase() : partnerName}`;
}

/** How a request that is no longer pending ended. */
export function endingOf(request: SkipRequest, isMine: boolean): string {
  const [requester, decider] = isMine ? ['You', request.partnerName] : [request.userName, 'You'];
  if (request.status === 'approved') return `${decider} approved it, so the day is excused.`;
  if (request.status === 'declined') return `${decider} declined it, so the day is not excused.`;
  if (request.status === 'expired') return 'The day ended without an answer, so it is not excused.';
  if (request.withdrawnBy === 'trained')
    return `${requester} checked in after all, which withdrew this request.`;
  if (request.withdrawnBy === 'holiday') return `${requester} booked a holiday instead, so no skip was used.`;
  if (request.withdrawnBy === 'partnership-ended') return 'It was withdrawn when the partnership ended.';
  return `${requester} withdrew it.`;
}

/** Why a write that waited in the outbox was refused, with the note that it carried. */
export function lateRefusalOf(write: QueuedWrite | undefined): string | undefined {
  if (write?.status !== 'refused') return undefined;
  const note = write.kind === 'decideSkip' && write.request.body.note;
  const refusal = `Your ${queuedActionOf(write)} was not applied. ${write.problem}`;
  return note ? `${refusal} Your note was not sent: “${note}”` : refusal;
}

export function queuedActionOf(write: QueuedWrite): string {
  if (write.kind !== 'decideSkip') return 'withdrawal';
  return write.request.body.decision === 'approved' ? 'approval' : 'answer';
}
