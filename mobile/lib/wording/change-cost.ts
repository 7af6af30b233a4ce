import { type ChangeCost, counted, describeOwnRisk } from '@fitness/core';

export function describeCost(cost: ChangeCost): string {
  if (cost.kind === 'lowers-streak')
    return `Your streak would go from ${cost.from} to ${counted(cost.to, 'week')}.`;
  const { kind, standing } = cost;
  if (kind === 'loses-week') {
    const streak = standing.streak.current > 0 ? ', and your streak would end with it' : '';
    return `This week would be out of reach${streak}.`;
  }
  const effect = kind === 'shortens-week' ? 'end sooner' : 'be at risk';
  return `This week would ${effect}. ${describeOwnRisk('last-chance', standing).body}`;
}

/** For a change that is harmless only if a check-in that is still on the phone arrives. */
export function describeCostIfUnsent(cost: ChangeCost): string {
  const sentence = describeCost(cost);
  return `Your check-in has not been sent yet. Without it, ${sentence.charAt(0).toLowerCase()}${sentence.slice(1)}`;
}
