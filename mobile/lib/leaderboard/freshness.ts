import type { Leaderboard } from '@fitness/core';

/** Whether the week has ended or become final since the table was read, which no event announces. */
export function hasMovedOn(table: Pick<Leaderboard, 'asOf' | 'endsAt' | 'finalAt'>, nowMs: number): boolean {
  return [table.endsAt, table.finalAt].some((at) => at && table.asOf < at && Date.parse(at) <= nowMs);
}
